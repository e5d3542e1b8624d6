import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Photo} from '../../components/Photo';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useServices} from '../../hooks/useServices';

/** The tour's cover, from the download when there is one. */
export function BookingCover({booking, style}: {booking: LocalBooking; style: StyleProp<ViewStyle>}): ReactElement {
    const {tourFiles} = useServices();
    const {coverUrl} = booking.tour;
    return <Photo url={coverUrl && tourFiles.resolveMediaUrl(booking, coverUrl)} style={style} />;
}
