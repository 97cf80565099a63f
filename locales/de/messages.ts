import camera from './camera.json';
import children from './children.json';
import common from './common.json';
import library from './library.json';
import photoActions from './photo-actions.json';
import settings from './settings.json';
import sharing from './sharing.json';
import suggestions from './suggestions.json';
import tagging from './tagging.json';
import viewer from './viewer.json';

export const de = {
    camera,
    children,
    common,
    library,
    photoActions,
    settings,
    sharing,
    suggestions,
    tagging,
    viewer,
};
