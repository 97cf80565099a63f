import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '@/utils/classes';

/** How far the phone's text size may enlarge ours: the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

const typeScale = cva('', {
    variants: {
        variant: {
            largeTitle: 'text-[32px] font-bold leading-[38px]',
            title: 'text-2xl font-bold',
            heading: 'text-[17px] font-semibold leading-6',
            body: 'text-[17px] leading-6',
            subhead: 'text-[15px] leading-5',
            footnote: 'text-[13px] leading-[18px]',
            caption: 'text-xs',
        },
        tone: {
            plain: 'text-foreground',
            muted: 'text-muted',
            tint: 'text-tint',
            danger: 'text-danger',
            white: 'text-white',
        },
    },
    defaultVariants: { variant: 'body', tone: 'plain' },
});

type Props = TextProps & VariantProps<typeof typeScale>;

export function Text({ variant, tone, className, ...props }: Props) {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={classes(typeScale({ variant, tone }), className)}
            {...props}
        />
    );
}
