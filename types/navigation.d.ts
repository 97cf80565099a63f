import type { PhotoFilter } from '@/lib/catalog/catalog';

export type Routes = {
    Camera: undefined;
    Library: undefined;
    /** `filter` is the list to page through. */
    Viewer: { photoId: string; filter: PhotoFilter; showFaces?: boolean };
    Children: undefined;
    Child: { childId: string };
    Suggestions: undefined;
    PartlyTagged: undefined;
    Settings: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
