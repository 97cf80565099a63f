import { useLocales } from 'expo-localization';

export function useDecimalMark(): string {
    return useLocales()[0].decimalSeparator ?? '.';
}
