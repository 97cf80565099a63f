import { useColorScheme } from 'react-native';
import { type Palette, palettes } from './colors';

export function useColors(): Palette {
    return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
