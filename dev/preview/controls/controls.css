body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font: 14px/20px system-ui;
}

main {
    display: flex;
    gap: 48px;
    justify-content: safe center;
    align-items: start;
    padding: 20px 32px;
}

.phone {
    position: sticky;
    top: 20px;
    flex: none;
    max-height: calc(100dvh - 60px);
    overflow: hidden;
    border: 10px solid var(--text);
    border-radius: 44px;
    box-shadow: 0 16px 48px #22201c33;

    &[data-size='320x568'] {
        border-radius: 20px;
    }

    iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
    }
}

aside {
    flex: 0 1 720px;
}

header {
    display: grid;
    grid-template-columns: auto 1fr;
    column-gap: 16px;
    margin: 8px 0 24px;

    img {
        grid-row: span 2;
        width: 44px;
        padding: 6px;
        border-radius: 13px;
        background: var(--primary);
    }
}

h1 {
    margin: 0;
    font: bold 28px/34px var(--serifFontFamily);
}

h2 {
    margin: 0;
    font: bold 16px/24px var(--serifFontFamily);
}

p {
    margin: 0;
    color: var(--secondaryText);
    overflow-wrap: anywhere;
}

output {
    font-size: 24px;
    font-variant-numeric: tabular-nums;
    font-weight: 600;
    line-height: 32px;
}

ol {
    display: grid;
    gap: 4px;
    margin: 0;
    padding: 0;

    span {
        flex: 1;
    }
}

.groups {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    column-gap: 16px;
}

.group {
    display: grid;
    gap: 10px;
    margin-bottom: 16px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
}

.row,
.buttons {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;

    &:empty {
        display: none;
    }
}

.buttons > * {
    flex: auto;
}

a,
button {
    padding: 4px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--background);
    color: var(--primary);
    font: 600 13px/20px system-ui;
    text-align: center;
    text-decoration: none;
    white-space: nowrap;
    cursor: pointer;

    &:hover {
        background: var(--primaryTint);
    }

    &:disabled {
        background: none;
        color: var(--secondaryText);
        opacity: 0.6;
        cursor: default;
    }

    &[aria-pressed='true'] {
        border-color: var(--primary);
        background: var(--primary);
        color: var(--onPrimary);
    }
}

.segments {
    display: flex;
    gap: 4px;
}

[type='range'] {
    flex: 1;
    accent-color: var(--primary);
}

[role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat #b9afa0;
    cursor: pointer;
    transition: background 0.15s;
    appearance: none;

    &:checked {
        background-color: var(--primary);
        background-position: right;
    }
}

/* In a phone-sized window, the app fills the window. */
@media (max-width: 600px) {
    .phone {
        position: fixed;
        inset: 0;
        min-width: 100%;
        max-width: 100%;
        min-height: 100%;
        border: 0;
        border-radius: 0;
    }

    aside {
        display: none;
    }
}
