const LARGE_LIBRARIES = ['typeorm', 'react-native-calendars', 'react-native-markdown-display'];

it('loads Explore without the database, calendar and Markdown libraries', () => {
    const loadedLibraries: string[] = [];
    LARGE_LIBRARIES.forEach(library => jest.doMock(library, () => loadedLibraries.push(library)));

    require('../../../src/components/ScreenProviders');
    require('../../../src/screens/Explore/ExploreScreen');

    expect(loadedLibraries).toEqual([]);
});
