import {canEditProgress, canReopenVoucher, findStopProgress} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconText} from '../../../components/IconText';
import {ErrorNotice} from '../../../components/Notice';
import {SyncStatus} from '../../../components/SyncStatus';
import {useNavigation} from '../../../hooks/useNavigation';
import {MS_PER_SECOND, useNow} from '../../../hooks/useNow';
import {useServices} from '../../../hooks/useServices';
import {colors} from '../../../styles/theme';
import {formatStopResult} from '../formatStopResult';
import type {StopProps} from '../TourGuard';
import {RedeemControls} from './RedeemControls';

function ReopenVoucherButton({redeemedAt, onPress}: {redeemedAt: string; onPress(): void}): ReactElement | null {
    const {t} = useTranslation();
    if (!canReopenVoucher(redeemedAt, useNow(MS_PER_SECOND))) {
        return null;
    }
    return <Button variant="outline" label={t('tour.redeem.showAgain')} onPress={onPress} />;
}

function MarkVisitedButton({booking, stop}: StopProps): ReactElement {
    const {t} = useTranslation();
    const {dismissModal} = useNavigation();
    const {progress} = useServices();
    const visit = useMutation({mutationFn: () => progress.markVisited(booking.id, stop.id), onSuccess: dismissModal});
    return (
        <>
            <ErrorNotice error={visit.error} />
            <Button
                icon="check"
                label={t('tour.stop.markVisited')}
                isLoading={visit.isPending}
                onPress={visit.mutate}
            />
        </>
    );
}

/** The stop's result once it is done, and otherwise the action that completes it. */
export function StopAction(stopProps: StopProps): ReactElement {
    const {booking, stop} = stopProps;
    const {t} = useTranslation();
    const now = useNow();
    const {dismissModal, pushScreen, showModal} = useNavigation();
    const bookingId = booking.id;
    const row = findStopProgress(booking.progress, stop.id);
    const showVoucher = (options: {redeemedAt: string; isReopened: boolean}): Promise<void> =>
        showModal('Tour/Voucher', {bookingId, stop, ...options, onDone: dismissModal}, {isFullScreen: true});

    if (row) {
        const {redeemedAt} = row;
        return (
            <>
                <IconText icon="check-circle" variant="strong" color={colors.valid}>
                    {formatStopResult(t, stop, row, booking.tour.timezone)}
                </IconText>
                <SyncStatus syncState={row.syncState} />
                {redeemedAt !== null && (
                    <ReopenVoucherButton
                        redeemedAt={redeemedAt}
                        onPress={() => showVoucher({redeemedAt, isReopened: true})}
                    />
                )}
            </>
        );
    }
    if (!canEditProgress(booking, now)) {
        return (
            <IconText icon="lock-outline" color={colors.secondaryText}>
                {t('tour.stop.readOnly')}
            </IconText>
        );
    }
    switch (stop.type) {
        case 'food':
            return (
                <RedeemControls
                    {...stopProps}
                    onRedeemed={redeemedAt => showVoucher({redeemedAt, isReopened: false})}
                />
            );
        case 'heritage':
            return <MarkVisitedButton {...stopProps} />;
        case 'quiz':
            return (
                <Button
                    label={t('tour.quiz.start')}
                    onPress={() => pushScreen('Tour/Quiz', {bookingId, stopId: stop.id})}
                />
            );
    }
}
