import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useForeground } from '@/hooks/use-foreground';
import type { Files } from '@/lib/catalog/files';
import { succeeds } from '@/utils/succeeds';
import { SharingServicesProvider } from '../hooks/use-sharing-services';
import { sweepOldCopies } from '../utils/copies';
import type { Destinations } from '../utils/destinations';
import { ExportDialog } from './export-dialog';

type Props = PropsWithChildren<Destinations & { files: Files }>;

export function SharingProvider({ files, shareSheet, photoLibrary, children }: Props) {
    const catalog = useCatalog();
    const services = useMemo(
        () => ({ catalog, files, shareSheet, photoLibrary }),
        [catalog, files, shareSheet, photoLibrary]
    );

    const isInFront = useForeground();
    useEffect(() => {
        // What a failed sweep leaves, the next one takes.
        if (isInFront) succeeds(sweepOldCopies(files));
    }, [isInFront, files]);

    return (
        <SharingServicesProvider value={services}>
            {children}
            <ExportDialog />
        </SharingServicesProvider>
    );
}
