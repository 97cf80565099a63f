import { clamp } from '@/utils/clamp';
import type { Point } from '@/utils/geometry';
import type { Lens } from '../camera';
import type { CameraStore } from '../stores/camera-store';
import { createLatestSender } from './latest-sender';
import { convertExposureToBias, exposureRangeOf } from './ranges';

const FOCUS_SQUARE_MS = 1500;

/** Zoom, exposure and focus. The store holds what she chose, and the running lens follows it. */
export function createLensControls(store: CameraStore) {
    let link: ReturnType<typeof linkTo> | undefined;
    let squareTimer: ReturnType<typeof setTimeout> | undefined;

    function setZoom(factor: number) {
        // A pinch gives NaN when both fingers are on one spot.
        if (Number.isNaN(factor)) return;
        const { min, max } = store.getState().zoomRange;
        const zoom = clamp(factor, min, max);
        store.setState({ zoom });
        link?.zoom.send(zoom);
    }

    function setExposure(ev: number) {
        const { min, max } = store.getState().exposureRange;
        const exposure = clamp(ev, min, max);
        store.setState({ exposure });
        link?.bias.send(convertExposureToBias(exposure, link.lens.biasRange));
    }

    function focusAt(point: Point) {
        if (!link) return;
        setExposure(0);
        // The next tap cancels this one, and a fixed-focus lens refuses it. Neither is a fault.
        link.lens.focusAt(point).catch(() => undefined);
        store.setState({ focusPoint: point });
        clearTimeout(squareTimer);
        squareTimer = setTimeout(() => store.setState({ focusPoint: undefined }), FOCUS_SQUARE_MS);
    }

    function attach(lens: Lens | undefined) {
        link?.zoom.cancel();
        link?.bias.cancel();
        link = lens && linkTo(lens);
        if (!lens) return;
        store.setState({
            hasFlash: lens.hasFlash,
            zoomRange: lens.zoomRange,
            exposureRange: exposureRangeOf(lens.biasRange),
        });
        setZoom(store.getState().zoom);
        setExposure(store.getState().exposure);
    }

    return { attach, setZoom, setExposure, focusAt };
}

function linkTo(lens: Lens) {
    return { lens, zoom: createLatestSender(lens.setZoom), bias: createLatestSender(lens.setBias) };
}
