import {mapStyleSchema} from '@miette/domain';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {LocalBooking} from '../../../entities/LocalBooking';
import {useServices} from '../../../hooks/useServices';
import {colors} from '../../../styles/theme';

interface LoadedMapStyle {
    styleJson: string;
    /** Empty for the plain style. */
    attribution: string;
}

const PLAIN_STYLE: LoadedMapStyle = {
    styleJson: JSON.stringify({
        version: 8,
        sources: {},
        layers: [{id: 'background', type: 'background', paint: {'background-color': colors.background}}],
    }),
    attribution: '',
};

/** MapLibre allows HTML in an attribution, and the screen shows it as text. */
function readAttribution(styleJson: string): string {
    const sources = Object.values(mapStyleSchema.parse(JSON.parse(styleJson)).sources);
    const attributions = new Set(sources.flatMap(source => source.attribution ?? []));
    return [...attributions]
        .join(' · ')
        .replace(/<[^>]*>/g, '')
        .replace(/&copy;/g, '©');
}

/**
 * Returns null while a downloaded style is read from disk. Returns a plain background while a style is fetched from
 * the server, and when it cannot be loaded.
 */
export function useMapStyle(booking: LocalBooking): LoadedMapStyle | null {
    const {tourFiles} = useServices();
    const {data, isPending} = useQuery({
        queryKey: ['mapStyle', booking.content?.map?.version, booking.fileState],
        queryFn: async (): Promise<LoadedMapStyle> => {
            const styleJson = await tourFiles.readMapStyle(booking);
            return styleJson === null ? PLAIN_STYLE : {styleJson, attribution: readAttribution(styleJson)};
        },
        placeholderData: keepPreviousData,
        staleTime: Infinity,
    });
    return isPending && booking.fileState === 'verified' ? null : (data ?? PLAIN_STYLE);
}
