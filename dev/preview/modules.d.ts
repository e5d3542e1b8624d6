// `vite/client` would declare these, but it also declares `*.png`, which React Native imports as a number.
declare module '*.css';

declare module '*?url' {
    const url: string;
    export default url;
}

declare module '*?worker&url' {
    const url: string;
    export default url;
}
