import { type ComponentType, type ReactNode, useId } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE, Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useColors } from '@/theme/use-colors';
import type { NameForm } from '../hooks/use-name-form';

interface Props {
    label: string;
    form: NameForm;
    /** The keyboard's return key, which leaves the keyboard open. */
    onSubmit(): void;
    Input?: ComponentType<TextInputProps>;
    autoFocus?: boolean;
    /** A button beside the field. */
    children?: ReactNode;
}

export function NameField({
    label,
    form,
    onSubmit,
    Input = TextInput,
    autoFocus,
    children,
}: Props) {
    const { t } = useI18n();
    const colors = useColors();
    const errorId = useId();
    const isRefused = form.error !== undefined;
    return (
        <View className="gap-1">
            <Text aria-hidden variant="footnote" tone="muted" className="font-medium">
                {label}
            </Text>
            <View className="flex-row items-center gap-2">
                <Input
                    aria-label={label}
                    aria-invalid={isRefused}
                    aria-describedby={isRefused ? errorId : undefined}
                    value={form.text}
                    onChangeText={form.edit}
                    onSubmitEditing={() => onSubmit()}
                    // React Native for Web does not know `submitBehavior` yet.
                    blurOnSubmit={false}
                    autoFocus={autoFocus}
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="done"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    placeholder={t('tagging.name.placeholder')}
                    placeholderTextColor={colors.muted}
                    style={[
                        styles.input,
                        {
                            color: colors.foreground,
                            backgroundColor: colors.fill,
                            borderColor: isRefused ? colors.danger : colors.divider,
                        },
                    ]}
                />
                {children}
            </View>
            {isRefused && (
                <Text id={errorId} variant="footnote" tone="danger">
                    {form.error}
                </Text>
            )}
        </View>
    );
}

/** Not classes, which do not reach a field that a library wraps. */
const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderRadius: 12,
        fontSize: 17,
    },
});
