import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useMemo, useState } from 'react';
import { CameraScreen } from '@/lib/camera/screens/camera-screen';
import { ChildScreen } from '@/lib/children/screens/child-screen';
import { ChildrenScreen } from '@/lib/children/screens/children-screen';
import { LibraryScreen } from '@/lib/library/screens/library-screen';
import { PartlyTaggedScreen } from '@/lib/library/screens/partly-tagged-screen';
import { SettingsScreen } from '@/lib/settings/screens/settings-screen';
import { SuggestionsScreen } from '@/lib/suggestions/screens/suggestions-screen';
import { ViewerScreen } from '@/lib/viewer/screens/viewer-screen';
import { palettes } from '@/theme/colors';
import { useColors } from '@/theme/use-colors';
import type { Routes } from '@/types/navigation';
import type { Services } from './services';

const Stack = createNativeStackNavigator<Routes>();

const BLACK_SCREENS: (string | undefined)[] = ['Camera', 'Viewer'] satisfies (keyof Routes)[];

export function Navigator({
    screenOptions,
    ScreenFrame = Fragment,
}: Pick<Services, 'screenOptions' | 'ScreenFrame'>) {
    const [isOnBlack, setIsOnBlack] = useState(true);
    return (
        <NavigationContainer
            theme={useNavigationTheme()}
            documentTitle={{ enabled: false }}
            onStateChange={(state) =>
                setIsOnBlack(BLACK_SCREENS.includes(state?.routes[state.index]?.name))
            }
        >
            <StatusBar style={isOnBlack ? 'light' : 'auto'} />
            <Stack.Navigator
                screenOptions={{ headerShown: false, ...screenOptions }}
                screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
            >
                <Stack.Screen name="Camera" component={CameraScreen} />
                <Stack.Screen name="Library" component={LibraryScreen} />
                <Stack.Screen name="PartlyTagged" component={PartlyTaggedScreen} />
                <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Children" component={ChildrenScreen} />
                <Stack.Screen name="Child" component={ChildScreen} />
                <Stack.Screen
                    name="Viewer"
                    component={ViewerScreen}
                    // From iOS 26 a swipe anywhere goes back; here it turns the page.
                    options={{ animation: 'fade', fullScreenGestureEnabled: false }}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

function useNavigationTheme() {
    const colors = useColors();
    return useMemo(
        () => ({
            ...DefaultTheme,
            dark: colors === palettes.dark,
            colors: { ...DefaultTheme.colors, background: colors.surface, card: colors.surface },
        }),
        [colors]
    );
}
