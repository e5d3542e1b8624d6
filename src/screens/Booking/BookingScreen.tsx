import type {TourDetail} from '@miette/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ChoiceRow, ListGroup} from '../../components/ListGroup';
import {AnnouncedNotice, ErrorNotice} from '../../components/Notice';
import {PriceBar} from '../../components/PriceBar';
import {InlineQueryState, QueryContent} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {TextLink} from '../../components/TextLink';
import {TourAllergens} from '../../components/TourAllergens';
import type {ScreenParams} from '../../definitions/screens';
import {useBookingForm} from '../../hooks/useBookingForm';
import {useAvailability, useTourDetail} from '../../hooks/useCatalogue';
import {useFormatters} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import {DatePicker} from './DatePicker';
import {PartySizeStepper} from './PartySizeStepper';
import {TourHeader} from './TourHeader';

function BookingFormContent({tour}: {tour: TourDetail}): ReactElement {
    const {t} = useTranslation();
    const {formatPrice} = useFormatters();
    const {termsUrl} = useServices().adapters.config;
    const availability = useAvailability(tour.id);
    const form = useBookingForm(tour, availability.data);
    const scrollRef = useRef<ScrollView>(null);
    const dateSectionY = useRef(0);
    const {openTime, closeTime, city} = tour;
    const dateError = form.isDateWithdrawn ? t('common.errors.date_unavailable') : t('booking.date.required');

    function handlePay(): void {
        form.submitForm();
        if (form.date === null) {
            scrollRef.current?.scrollTo({y: dateSectionY.current - spacing.md});
        } else {
            // The checkbox is last, and its error or a notice of changes renders after this handler.
            requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
        }
    }

    return (
        <Screen
            scrollRef={scrollRef}
            footer={
                <PriceBar label={t('booking.total')} price={formatPrice(form.totalCents)}>
                    <Button label={t('booking.pay')} isLoading={form.isSubmitting} onPress={handlePay} />
                </PriceBar>
            }>
            <TourHeader tour={tour} />
            <Section title={t('booking.party.title')}>
                <PartySizeStepper
                    partySize={form.partySize}
                    priceTiers={tour.priceTiers}
                    onChange={form.setPartySize}
                />
            </Section>
            <Section
                title={t('booking.date.title')}
                onLayout={event => (dateSectionY.current = event.nativeEvent.layout.y)}>
                <AppText color={colors.secondaryText}>{t('booking.date.hint', {openTime, closeTime, city})}</AppText>
                {form.date === null && (form.isSubmitted || form.isDateWithdrawn) && <FieldError message={dateError} />}
                {availability.data ? (
                    <DatePicker availability={availability.data} selectedDate={form.date} onSelect={form.setDate} />
                ) : (
                    <InlineQueryState error={availability.error} onRetry={availability.refetch} />
                )}
            </Section>
            <Section title={t('explore.allergens.title')}>
                <TourAllergens tour={tour} />
                {form.tourChanges.map(change => (
                    <AnnouncedNotice key={change} tone="warning" message={t(`common.errors.${change}`)} />
                ))}
                <ListGroup>
                    <ChoiceRow
                        role="checkbox"
                        title={t('booking.acknowledgement.label')}
                        isChecked={form.isAcknowledged}
                        onPress={form.toggleAcknowledgement}
                    />
                </ListGroup>
                {form.isSubmitted && form.date !== null && !form.isAcknowledged && (
                    <FieldError message={t('booking.acknowledgement.required')} />
                )}
                <ErrorNotice error={form.submitError} />
                <TextLink label={t('booking.terms')} url={termsUrl} />
            </Section>
        </Screen>
    );
}

export function BookingScreen({tourId}: ScreenParams['Booking/Form']): ReactElement {
    const {t} = useTranslation();
    useScreenTitle(t('booking.title'));
    return <QueryContent query={useTourDetail(tourId)}>{tour => <BookingFormContent tour={tour} />}</QueryContent>;
}
