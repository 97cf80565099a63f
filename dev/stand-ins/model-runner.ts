import { Asset } from 'expo-asset';
import { MODEL_ASSETS } from '@/device/model-assets';
import { createLiteRtRunner } from './model-litert';

export const browserModelRunner = createLiteRtRunner(
    '/litert/',
    (name) => Asset.fromModule(MODEL_ASSETS[name]).uri
);
