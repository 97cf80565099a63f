import { getButton } from './locators';
import { referencePhotos } from './seeds';

export const LONGEST_NAME = 'Maximiliane-Theodora Wolkenstein-Okafors';

const POPULATED_LIBRARY = {
    children: ['Amara', 'Kenji'],
    photos: [
        { faces: ['Mia', 'Leo', LONGEST_NAME] },
        { faces: ['Mia'] },
        { faces: ['Mia', 'Amara'], named: ['Mia'] },
        ...referencePhotos('Mia'),
        ...referencePhotos(LONGEST_NAME),
    ],
};

const tapButton = (page, name) => getButton(page, name).first().tap();
const navigateTo =
    (route) =>
    ({ app }) =>
        app.goTo(route);

async function selectFirstPhoto({ app, page, touch, photoIds }) {
    await app.goTo('Library');
    await touch.longPress(page.getByTestId(`photo-${photoIds[0]}`));
    await page.getByRole('toolbar').waitFor();
}

const runSelectionAction = (messageKey) => async (context) => {
    await selectFirstPhoto(context);
    await tapButton(context.page, context.t(messageKey));
};

const openViewer = ({ app, photoIds }, showFaces = false) =>
    app.goTo('Viewer', { photoId: photoIds[0], filter: 'all', showFaces });

const openChild = ({ app, childIds }) => app.goTo('Child', { childId: childIds[LONGEST_NAME] });

const runChildAction = (messageKey) => async (context) => {
    await context.app.goTo('Children');
    await tapButton(context.page, context.t(messageKey, { name: LONGEST_NAME }));
};

const getFirstMatchingButton = (page, name) => page.getByRole('button', { name }).first();
const getDialog = ({ page }) => page.getByRole('dialog').or(page.getByRole('alertdialog')).last();

/**
 * Every screen and state of the app. `options` go to `app.open`, `navigate` leads from the launch
 * to the state, and `getReadyElement` locates an element that is visible once it has rendered.
 * Both functions receive `{ app, page, touch, t, photoIds, childIds }`.
 */
export const SCREEN_STATES = [
    {
        name: 'first-run card',
        options: { settings: { onboardingSeen: false } },
        getReadyElement: ({ page, t }) =>
            getFirstMatchingButton(page, t('settings.firstRun.start')),
    },
    {
        name: 'Camera',
        options: { photos: 1, switches: { lowStorage: true } },
        getReadyElement: ({ page }) => page.getByRole('switch'),
    },
    {
        name: 'Camera, permission denied',
        options: { switches: { cameraPermission: 'denied' } },
        getReadyElement: ({ page, t }) => getFirstMatchingButton(page, t('common.openSettings')),
    },
    {
        name: 'Library, empty',
        navigate: navigateTo('Library'),
        getReadyElement: ({ page, t }) => getFirstMatchingButton(page, t('library.openCamera')),
    },
    {
        name: 'Library',
        options: POPULATED_LIBRARY,
        navigate: navigateTo('Library'),
        getReadyElement: ({ page, photoIds }) => page.getByTestId(`photo-${photoIds[0]}`),
    },
    {
        name: 'selection',
        options: POPULATED_LIBRARY,
        navigate: selectFirstPhoto,
        getReadyElement: ({ page }) => page.getByRole('toolbar'),
    },
    {
        name: 'Tag sheet',
        options: POPULATED_LIBRARY,
        navigate: runSelectionAction('photoActions.tag'),
        getReadyElement: getDialog,
    },
    {
        name: 'Tag sheet, empty',
        options: { photos: 1 },
        navigate: runSelectionAction('photoActions.tag'),
        getReadyElement: getDialog,
    },
    {
        name: 'Delete dialog',
        options: { photos: referencePhotos('Mia') },
        navigate: runSelectionAction('common.delete'),
        getReadyElement: getDialog,
    },
    {
        name: 'Export, permission denied',
        options: { photos: 1, switches: { exportDenied: true } },
        navigate: runSelectionAction('photoActions.export'),
        getReadyElement: ({ page, t }) => getFirstMatchingButton(page, t('common.openSettings')),
    },
    {
        name: 'Viewer',
        options: { photos: [{ faces: ['Mia', 'Leo'], tags: ['Mia', LONGEST_NAME] }] },
        navigate: (context) => openViewer(context),
        getReadyElement: ({ page, t }) => getFirstMatchingButton(page, t('photoActions.share')),
    },
    {
        name: 'Viewer, faces',
        options: POPULATED_LIBRARY,
        navigate: (context) => openViewer(context, true),
        getReadyElement: ({ page, t }) =>
            getFirstMatchingButton(page, t('viewer.face.unnamed', { number: 2 })),
    },
    {
        name: 'face sheet',
        options: POPULATED_LIBRARY,
        async navigate(context) {
            await openViewer(context, true);
            await tapButton(context.page, context.t('viewer.face.unnamed', { number: 2 }));
        },
        getReadyElement: getDialog,
    },
    {
        name: 'Children, empty',
        navigate: navigateTo('Children'),
        getReadyElement: ({ page }) => page.getByRole('textbox'),
    },
    {
        name: 'Children',
        options: POPULATED_LIBRARY,
        navigate: navigateTo('Children'),
        getReadyElement: ({ page }) => getFirstMatchingButton(page, LONGEST_NAME),
    },
    {
        name: 'Child',
        options: POPULATED_LIBRARY,
        navigate: openChild,
        getReadyElement: ({ page, t }) => page.getByText(t('suggestions.references.title')),
    },
    {
        name: 'Rename dialog',
        options: POPULATED_LIBRARY,
        navigate: runChildAction('children.rename.named'),
        getReadyElement: getDialog,
    },
    {
        name: 'Delete child dialog',
        options: POPULATED_LIBRARY,
        navigate: runChildAction('children.delete.named'),
        getReadyElement: getDialog,
    },
    {
        name: 'Suggestions, empty',
        navigate: navigateTo('Suggestions'),
        getReadyElement: ({ page, t }) => page.getByText(t('suggestions.empty')),
    },
    {
        name: 'Suggestions',
        options: POPULATED_LIBRARY,
        navigate: navigateTo('Suggestions'),
        getReadyElement: ({ page, t }) => getFirstMatchingButton(page, t('suggestions.reject')),
    },
    {
        name: 'suggestion photo',
        options: POPULATED_LIBRARY,
        async navigate({ app, page, t }) {
            await app.goTo('Suggestions');
            await getFirstMatchingButton(page, t('suggestions.showPhoto')).tap();
        },
        getReadyElement: ({ page, t }) =>
            page.getByRole('img', { name: t('suggestions.markedPhoto') }),
    },
    {
        name: 'Unnamed faces',
        options: POPULATED_LIBRARY,
        navigate: navigateTo('PartlyTagged'),
        getReadyElement: ({ page, photoIds }) => page.getByTestId(`photo-${photoIds[2]}`),
    },
    {
        name: 'Settings',
        options: { photos: 2 },
        navigate: navigateTo('Settings'),
        getReadyElement: ({ page, t }) =>
            getFirstMatchingButton(page, t('settings.backup.exportAll')),
    },
];

/** Longer than the app's longest transition, 350 ms. */
const TRANSITION_MS = 500;

export async function openScreenState(state, fixtures) {
    const context = { ...fixtures, ...(await fixtures.app.open(state.options)) };
    await state.navigate?.(context);
    await state.getReadyElement(context).waitFor();
    await fixtures.touch.hold(TRANSITION_MS);
}
