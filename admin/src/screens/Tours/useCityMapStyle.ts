import {getMapDirectoryName, MAP_STYLE_FILE_NAME, resolveMapStyle} from '@miette/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {StyleSpecification} from 'maplibre-gl';
import {sendRequest} from '../../api/apiClient';

export function useCityMapStyle(city: string): UseQueryResult<StyleSpecification> {
    const directoryUrl = `${window.location.origin}/maps/${getMapDirectoryName(city.trim())}`;
    return useQuery({
        queryKey: ['mapStyle', directoryUrl],
        staleTime: 'static',
        refetchOnWindowFocus: false,
        async queryFn() {
            const response = await sendRequest('GET', `${directoryUrl}/${MAP_STYLE_FILE_NAME}`);
            return JSON.parse(resolveMapStyle(await response.text(), directoryUrl));
        },
    });
}
