.screen {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    background: var(--background);

    &[inert] {
        visibility: hidden;
    }
}

.screen-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    overflow: hidden;
}

.top-bar {
    display: grid;
    grid-template: 44px / 52px minmax(0, 1fr) 52px;
    padding-top: var(--topInset);

    button {
        display: grid;
        place-items: center;
        color: var(--primary);
    }

    h1 {
        grid-column: 2;
        margin: 0;
        overflow: hidden;
        font: bold 17px/44px var(--serifFontFamily);
        text-align: center;
        text-overflow: ellipsis;
        white-space: nowrap;
    }
}

.tab-bar {
    display: flex;
    height: 49px;
    padding-bottom: var(--bottomInset);
    border-top: 1px solid var(--border);
    background: var(--card);

    button {
        display: grid;
        flex: 1;
        gap: 2px;
        place-content: center;
        place-items: center;
        color: var(--secondaryText);
        font-size: 11px;
        font-weight: 500;
    }

    [aria-selected='true'] {
        color: var(--primary);
    }
}

:is(.top-bar, .tab-bar) button:active {
    opacity: 0.5;
}

.tinted-icon {
    width: 24px;
    height: 24px;
    background: currentColor;
    mask-size: contain;
}
