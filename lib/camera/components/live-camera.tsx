import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import { ReduceMotion, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { updateSettings, useSettings } from '@/stores/settings';
import { CameraSessionProvider } from '../hooks/use-camera-session';
import { useScreenSession } from '../hooks/use-screen-session';
import type { Facings } from '../utils/camera-access';
import { layOutCamera } from '../utils/camera-layout';
import { ShutterBar } from './shutter-bar';
import { TopBar } from './top-bar';
import { Viewfinder } from './viewfinder';

export function LiveCamera({ facings }: { facings: Facings }) {
    const lastFacing = useSettings((settings) => settings.lastCameraFacing);
    const facing = facings.includes(lastFacing) ? lastFacing : facings[0];
    const otherFacing = facings.find((candidate) => candidate !== facing);
    const session = useScreenSession(facing);
    const attemptSave = useSaveAttempt();
    const blink = useSharedValue(0);
    const [layout, setLayout] = useState<ReturnType<typeof layOutCamera>>();

    function shoot() {
        session.shoot();
        impactAsync(ImpactFeedbackStyle.Light);
        // A fade moves nothing, so it stays under Reduce Motion.
        blink.set(
            withSequence(
                ReduceMotion.Never,
                withTiming(0.8, { duration: 0 }),
                withTiming(0, { duration: 200 })
            )
        );
    }

    return (
        <CameraSessionProvider value={session}>
            <View
                className="flex-1"
                onLayout={({ nativeEvent }) => {
                    // A covered screen may measure zero.
                    if (nativeEvent.layout.height > 0) setLayout(layOutCamera(nativeEvent.layout));
                }}
            >
                {layout && (
                    <>
                        <View
                            className="self-center overflow-hidden rounded-[20px] bg-neutral-900"
                            style={{ ...layout.preview, marginTop: layout.previewTop }}
                        >
                            <Viewfinder blink={blink} />
                        </View>
                        <View
                            pointerEvents="box-none"
                            className="absolute top-0 self-center"
                            style={{ width: layout.preview.width }}
                        >
                            <TopBar />
                        </View>
                        <ShutterBar
                            onShoot={shoot}
                            onFlip={
                                otherFacing &&
                                (() =>
                                    attemptSave(updateSettings({ lastCameraFacing: otherFacing })))
                            }
                        />
                    </>
                )}
            </View>
        </CameraSessionProvider>
    );
}
