.simulator {
    display: flex;
    flex: 1;
    font:
        14px / 20px system-ui,
        sans-serif;
    color: rgb(var(--foreground));
    accent-color: rgb(var(--action));
    color-scheme: light dark;
    background: rgb(var(--fill));
}

.simulator-viewport {
    position: relative;
    display: grid;
    flex: 1;
    min-width: 0;
}

.simulator-phone iframe {
    width: 100%;
    height: 100%;
    color-scheme: normal;
    background: black;
    border-radius: inherit;
}

.simulator-progress {
    position: absolute;
    inset: 0;
    display: grid;
    gap: 10px;
    place-content: center;
    color: white;
    text-align: center;
}

.simulator-progress strong {
    font-size: 17px;
}

.simulator-progress progress {
    width: 220px;
    /* Tailwind's reset border would turn off the native look and `accent-color`. */
    border: revert;
}

.simulator .simulator-toggle {
    display: none;
}

@media (width >= 860px) {
    .simulator-viewport {
        place-content: center;
    }

    .simulator-phone {
        width: 390px;
        height: 844px;
        border-radius: 48px;
        box-shadow:
            0 0 0 10px #0b0b0c,
            0 0 0 12px #5a5a60;
        transform: scale(var(--scale));
    }

    .panel {
        width: 432px;
    }
}

/* The panel collapses into a button over the notch, where the app has no control. */
@media (width < 860px) {
    .simulator .simulator-toggle {
        position: fixed;
        top: 2px;
        left: 50%;
        z-index: 2;
        display: block;
        width: 126px;
        height: 45px;
        font-weight: 600;
        color: white;
        background: #2e2e33 padding-box;
        border: 7px solid transparent;
        border-radius: 99px;
        translate: -50%;
    }

    .panel {
        position: fixed;
        inset: 0;
        border-top: 47px solid transparent;
    }

    [aria-expanded="false"] + .panel {
        display: none;
    }
}
