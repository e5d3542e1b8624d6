@import './navigation/navigation.css';
@import './system/system.css';

@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
    --topInset: 47px;
    --bottomInset: 34px;
}

/* A phone this narrow has neither a notch nor a home indicator. */
@media (max-width: 340px) {
    :root {
        --topInset: 20px;
        --bottomInset: 0px;
    }
}

/* A page cannot set env(safe-area-inset-*), which react-native-safe-area-context measures as an element's padding. */
[style*='safe-area-inset-top'] {
    padding: var(--topInset) 0 var(--bottomInset) !important;
}

* {
    scrollbar-width: none;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

body {
    background: var(--background);
    color: var(--text);
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    user-select: none;
}

:where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

:where(input, textarea) {
    outline: none;
}

#root .map {
    position: absolute;
    inset: 0;
}
