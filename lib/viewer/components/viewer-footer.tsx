import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { LiveText } from '@/components/live-text';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoEntry } from '@/lib/catalog/records';
import { PhotoActions } from '@/lib/photo-actions/components/photo-actions';
import type { FaceDraft } from '../hooks/use-face-draft';
import { facesHintFor } from '../utils/faces-hint';
import { ChildChips } from './child-chips';

interface Props {
    entry: PhotoEntry;
    draft: FaceDraft;
    showsFaces: boolean;
    onShowFaces(): void;
    onCancel(): void;
}

/** While faces are shown it keeps one height, so that the photo above it stays still. */
export function ViewerFooter({ entry, draft, showsFaces, onShowFaces, onCancel }: Props) {
    const { t } = useI18n();
    const { bottom } = useSafeAreaInsets();
    const count = draft.names.filter(({ suggestedChildId }) => suggestedChildId).length;
    return (
        <View className="gap-1 pt-2" style={{ paddingBottom: bottom }}>
            {!showsFaces && count > 0 && (
                <Button
                    fill="onBlack"
                    icon={Sparkles}
                    label={t('viewer.suggestionCount', { count })}
                    className="mx-4 mb-1 self-start"
                    onPress={() => onShowFaces()}
                />
            )}
            {showsFaces ? (
                <View className="min-h-9 justify-center px-4">
                    <LiveText variant="footnote" tone="white" className="text-center">
                        {t(
                            `viewer.hint.${facesHintFor(entry.photo, draft.names, draft.hasChanges)}`
                        )}
                    </LiveText>
                </View>
            ) : (
                <ChildChips key={entry.photo.id} entry={entry} />
            )}
            <View className="min-h-16 justify-center">
                {draft.hasChanges ? (
                    <View className="flex-row gap-2 px-4">
                        <Button
                            size="wide"
                            fill="onBlack"
                            label={t('common.cancel')}
                            disabled={draft.isSaving}
                            className="flex-1"
                            onPress={() => onCancel()}
                        />
                        <Button
                            size="wide"
                            label={t('common.save')}
                            disabled={draft.isSaving}
                            className="flex-1"
                            onPress={draft.save}
                        />
                    </View>
                ) : (
                    // The key withdraws a Delete that was tapped while the page was still turning.
                    <PhotoActions key={entry.photo.id} photoIds={[entry.photo.id]} tone="photo" />
                )}
            </View>
        </View>
    );
}
