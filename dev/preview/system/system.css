/* React Native's Modal has z-index 9999. */
.system-bars,
.prompt-backdrop,
.notification {
    position: fixed;
    z-index: 10000;
}

.system-bars {
    inset: 0;
    pointer-events: none;
}

#root:has(.full-screen:not([inert])) .system-bars {
    color: white;
}

.status-bar {
    display: flex;
    align-items: center;
    gap: 4px;
    height: var(--topInset);
    padding: 0 calc(var(--topInset) * 0.7);
    font-size: min(15px, var(--topInset) * 0.6);
    font-weight: 600;

    time {
        flex: 1;
    }
}

.home-indicator {
    position: absolute;
    inset: auto 33% 8px;
    height: min(5px, var(--bottomInset));
    border-radius: 3px;
    background: currentColor;
}

.notification {
    top: calc(var(--topInset) + 4px);
    left: 8px;
    display: flex;
    align-items: center;
    gap: 12px;
    width: calc(100% - 16px);
    padding: 12px;
    border-radius: 20px;
    background: #f4f4f5;
    box-shadow: 0 8px 32px #0004;
    font-size: 14px;
    text-align: left;

    img {
        width: 30px;
        padding: 4px;
        border-radius: 9px;
        background: var(--primary);
    }

    strong {
        display: block;
    }
}

.prompt-backdrop {
    inset: 0;
    display: flex;
    background: #0006;
}

.prompt {
    max-height: 90%;
    overflow: auto;
    background: #f8f8f8;
    text-align: center;

    &.alert {
        width: 270px;
        margin: auto;
        border-radius: 14px;
    }

    &.sheet {
        flex: 1;
        margin-top: auto;
        padding-bottom: var(--bottomInset);
        border-radius: 14px 14px 0 0;
    }

    h2 {
        margin: 20px 16px 4px;
        font-size: 17px;
    }

    p {
        margin: 0 16px 20px;
        font-size: 13px;
        line-height: 18px;
        white-space: pre-line;
    }

    button {
        display: flex;
        align-items: center;
        justify-content: center;
        width: 100%;
        min-height: 48px;
        padding: 0 16px;
        border-top: 1px solid #d8d8dc;
        color: #0a60d0;
        font-size: 17px;

        &:active {
            background: #e4e4e8;
        }

        &.destructive {
            color: #d0201a;
        }
    }

    small {
        margin-left: auto;
        color: var(--secondaryText);
        font-size: 13px;
    }
}
