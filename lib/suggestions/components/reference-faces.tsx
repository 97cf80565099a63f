import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCatalog, useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import type { Child } from '@/lib/catalog/records';
import { referencesOf, removeReference } from '@/lib/catalog/rules/references';
import { FaceButton } from '@/lib/suggestions/components/face-button';
import { FaceInPhoto } from '@/lib/suggestions/components/face-in-photo';
import { ReferenceProgress } from '@/lib/suggestions/components/reference-progress';
import type { Card } from '@/lib/suggestions/utils/card';
import { pickFromPhotos } from '@/lib/suggestions/utils/pick-from-photos';
import { MIN_REFERENCES } from '@/lib/suggestions/utils/suggestion-rule';

const FACES_PER_PAGE = 40;

/** For a child's page: the faces that the child's suggestions rest on, newest first. */
export function ReferenceFaces({ childId }: { childId: string }) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const child = useCatalogValue((reader) => reader.child(childId));
    const sections = useCatalogValue((reader) => reader.sections(`reference:${childId}`));
    const count = useCatalogValue((reader) => reader.count(`reference:${childId}`));
    const [limit, setLimit] = useState(FACES_PER_PAGE);
    const [openCard, setOpenCard] = useState<Card>();
    if (!child) return null;

    const photoIds = pickFromPhotos(catalog, sections, limit, ({ photo }) => photo.id);
    const isShort = count < MIN_REFERENCES;
    return (
        <View className="gap-2 py-3">
            <View className="px-4">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text role="heading" variant="heading">
                        {t('suggestions.references.title')}
                    </Text>
                    {isShort ? (
                        <ReferenceProgress count={count} />
                    ) : (
                        <Text variant="footnote" tone="muted">
                            {t('suggestions.references.count', { count })}
                        </Text>
                    )}
                </View>
                <Text variant="footnote" tone="muted">
                    {isShort
                        ? t('suggestions.references.howTo', { needed: MIN_REFERENCES })
                        : t('suggestions.references.hint')}
                </Text>
            </View>
            {count > 0 && (
                <FlatList
                    horizontal
                    data={photoIds}
                    keyExtractor={(photoId) => photoId}
                    renderItem={({ item }) => (
                        <ReferenceFace child={child} photoId={item} onOpen={setOpenCard} />
                    )}
                    onEndReached={() => setLimit(photoIds.length + FACES_PER_PAGE)}
                    windowSize={5}
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.strip}
                />
            )}
            {openCard && <ReferencePhoto card={openCard} onClose={() => setOpenCard(undefined)} />}
        </View>
    );
}

interface ReferenceFaceProps {
    child: Child;
    photoId: string;
    onOpen(card: Card): void;
}

function ReferenceFace({ child, photoId, onOpen }: ReferenceFaceProps) {
    const { t, formatDay } = useI18n();
    const entry = useCatalogValue((catalog) => catalog.entry(photoId));
    const face = entry && referencesOf(entry).find(({ childId }) => childId === child.id)?.face;
    if (!face) return null;
    return (
        <FaceButton
            face={face}
            label={t('suggestions.references.face', { day: formatDay(entry.photo.takenAt) })}
            className="mr-2 h-16 w-16"
            onPress={() => onOpen({ child, face, photo: entry.photo })}
        />
    );
}

function ReferencePhoto({ card, onClose }: { card: Card; onClose(): void }) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const attemptSave = useSaveAttempt();

    function remove() {
        attemptSave(
            catalog.update([card.photo.id], (entry) => removeReference(entry, card.face.id))
        );
        onClose();
    }

    return (
        <FaceInPhoto card={card} onClose={onClose}>
            <Text variant="subhead" className="text-white/80">
                {t('suggestions.references.removeHint')}
            </Text>
            <Button
                size="wide"
                fill="destructive"
                label={t('suggestions.references.remove')}
                onPress={remove}
            />
        </FaceInPhoto>
    );
}

const styles = StyleSheet.create({ strip: { paddingLeft: 16, paddingRight: 8 } });
