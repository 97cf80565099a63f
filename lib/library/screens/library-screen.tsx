import { useState } from 'react';
import { Screen } from '@/components/screen';
import { useCatalogValue } from '@/hooks/use-catalog';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import { DamagedFilesNotice } from '../components/damaged-files-notice';
import { EmptyLibrary } from '../components/empty-library';
import { FilterStrip } from '../components/filter-strip';
import { LibraryTopBar } from '../components/library-top-bar';
import { PhotoGrid } from '../components/photo-grid';
import { UnreadableDaysNotice } from '../components/unreadable-days-notice';

export function LibraryScreen() {
    const [chosen, choose] = useState<PhotoFilter>('all');
    const child = useCatalogValue((catalog) =>
        catalog.children().find(({ id }) => chosen === `child:${id}`)
    );
    const isOfDeletedChild = chosen.startsWith('child:') && !child;
    const filter = isOfDeletedChild ? 'all' : chosen;
    return (
        <Screen>
            <PhotoGrid
                filter={filter}
                topBar={
                    <>
                        <LibraryTopBar />
                        <FilterStrip chosen={filter} onChoose={choose} />
                    </>
                }
                header={
                    <>
                        <UnreadableDaysNotice />
                        <DamagedFilesNotice />
                    </>
                }
                empty={<EmptyLibrary child={child} onShowAll={() => choose('all')} />}
            />
        </Screen>
    );
}
