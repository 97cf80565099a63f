import { TextInput } from 'react-native';
import { createFaceEngine } from '@/lib/faces/create-face-engine';
import { logOnlyLiteRtErrors } from './litert-logging';
import { openPage } from './open-page';
import { browserAnalyticsSink } from './stand-ins/analytics-sink';
import { standInCamera } from './stand-ins/camera/stand-in-camera';
import { watchStandInConnectivity } from './stand-ins/connectivity';
import { createStandInDestinations } from './stand-ins/destinations';
import { withFailingModels } from './stand-ins/failing-models';
import { browserFiles } from './stand-ins/files';
import { createBrowserImageOperations } from './stand-ins/image-operations';
import { browserModelRunner } from './stand-ins/model-runner';
import { BrowserPager } from './stand-ins/pager';
import { NotchedSafeArea } from './stand-ins/safe-area';
import { ScreenFrame, screenOptions } from './stand-ins/screen-frame';
import { openStandInSettings } from './stand-ins/system-settings';

logOnlyLiteRtErrors();

const images = createBrowserImageOperations(browserFiles);

openPage({
    camera: standInCamera,
    files: browserFiles,
    thumbnailer: images,
    faceEngine: withFailingModels(createFaceEngine({ models: browserModelRunner, images })),
    openSystemSettings: openStandInSettings,
    ...createStandInDestinations(browserFiles),
    watchConnectivity: watchStandInConnectivity,
    analyticsSink: browserAnalyticsSink,
    Pager: BrowserPager,
    SheetTextInput: TextInput,
    SafeArea: NotchedSafeArea,
    screenOptions,
    ScreenFrame,
});
