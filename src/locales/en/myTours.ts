export const myTours = {
    download: {
        start: 'Download for offline',
        retry: 'Retry download',
        missing: 'Walk without signal',
        downloading: 'Downloading your tour',
        ready: 'Ready offline',
        contents: 'Map, stops, photos and audio',
        contentsWithSize: 'Map, stops, photos and audio · {{size}}',
        progress: '{{downloaded}} of {{total}}',
    },
};
