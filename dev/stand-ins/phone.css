/* As on a phone, a drag selects no text, a pinch zooms no page, and scrollbars take no room. */
.phone {
    -webkit-user-select: none;
    user-select: none;
    touch-action: pan-x pan-y;
}

:where(.phone) * {
    scrollbar-width: none;
}

/* react-native-web paints the thumb of a switch that is on teal, whatever `thumbColor` says. */
.phone div:has(+ input[role="switch"]) {
    background-image: linear-gradient(white, white);
}

/* Unlike a native view, an `overflow: hidden` element scrolls on focus, which would offset a sheet. */
.phone [style*="overflow: hidden"]:has([role="dialog"]) {
    /* biome-ignore lint/complexity/noImportantStyles: overrides the sheet library's inline style */
    overflow: clip !important;
}

.phone-screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    background: rgb(var(--surface));
}

.phone-screen[inert] {
    visibility: hidden;
}

.phone-notch,
.phone-home-bar {
    position: fixed;
    left: 50%;
    z-index: 9999;
    translate: -50%;
    border-radius: 99px;
    pointer-events: none;
}

.phone-notch {
    top: 9px;
    width: 112px;
    height: 31px;
    background: black;
}

.phone-home-bar {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8e8e93;
}
