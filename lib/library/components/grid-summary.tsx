import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import { useColors } from '@/theme/use-colors';
import { useSelection } from '../hooks/use-selection';
import { type Columns, type DensityStep, stepColumns } from '../utils/density';

const STEPS = [
    { step: 'smaller', icon: ZoomOut },
    { step: 'larger', icon: ZoomIn },
] as const;

interface Props {
    filter: PhotoFilter;
    columns: Columns;
    onStep(step: DensityStep): void;
}

/** The photo count, and buttons for the pinch and the long-press, for one hand or a screen reader. */
export function GridSummary({ filter, columns, onStep }: Props) {
    const { t } = useI18n();
    const { muted } = useColors();
    const count = useCatalogValue((catalog) => catalog.count(filter));
    const isSelecting = useSelection(({ isActive }) => isActive);
    const startSelection = useSelection((selection) => selection.start);
    return (
        <View className="flex-row items-center pl-4">
            <Text variant="subhead" tone="muted" className="flex-1">
                {t('common.photoCount', { count })}
            </Text>
            {STEPS.map(({ step, icon }) => (
                <IconButton
                    key={step}
                    icon={icon}
                    color={muted}
                    label={t(`library.${step}`, { columns })}
                    disabled={stepColumns(columns, step) === undefined}
                    onPress={() => onStep(step)}
                />
            ))}
            <Button
                fill="none"
                label={t('library.select')}
                disabled={isSelecting}
                className="max-w-[45%]"
                onPress={startSelection}
            />
        </View>
    );
}
