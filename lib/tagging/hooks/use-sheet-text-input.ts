import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import { createRequiredContext } from '@/utils/required-context';

/** A sheet makes room for the keyboard only for its library's own field, which needs a phone. */
export type SheetTextInput = ComponentType<TextInputProps>;

export const [SheetTextInputProvider, useSheetTextInput] =
    createRequiredContext<SheetTextInput>('SheetTextInput');
