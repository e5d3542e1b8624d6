import {getLowestPriceCents} from '@miette/domain';
import type {TourSummary} from '@miette/domain/operator';
import RouteIcon from '@mui/icons-material/RouteOutlined';
import {Avatar, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {DataTable, ListBase} from 'react-admin';
import {CreateLinkButton, RecordLink} from '../../components/buttons';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {PublicationChip, TONE_STYLES} from '../../components/StatusChip';
import {useI18n} from '../../hooks/useI18n';

const Column = DataTable.Col<TourSummary>;

function TourName({tour}: {tour: TourSummary}): ReactElement {
    const {selectText} = useI18n();
    return (
        <Stack direction="row" spacing={2} sx={{alignItems: 'center'}}>
            <Avatar
                variant="rounded"
                alt=""
                src={tour.coverUrl ?? undefined}
                sx={{...TONE_STYLES.neutral, width: 96, height: 64}}>
                <RouteIcon />
            </Avatar>
            <div>
                <RecordLink path={`/tours/${tour.id}`}>{selectText(tour.title)}</RecordLink>
                <Typography variant="body2" color="textSecondary">
                    {tour.neighbourhood}, {tour.city}
                </Typography>
            </div>
        </Stack>
    );
}

export function TourListScreen(): ReactElement {
    const {translate, formatDecimal, formatPrice} = useI18n();
    return (
        <Page
            title={translate('tours.title')}
            actions={<CreateLinkButton path="/tours/create" label={translate('tours.create')} />}>
            <ListBase perPage={ROWS_PER_PAGE}>
                <ListContent emptyTitle={translate('tours.emptyTitle')} emptyHint={translate('tours.emptyHint')}>
                    <ListTable rowClick="edit">
                        <Column label={translate('common.tour')} render={tour => <TourName tour={tour} />} />
                        <Column
                            label={translate('tours.columns.walk')}
                            render={tour => `${tour.durationMin} min · ${formatDecimal(tour.distanceM / 1000)} km`}
                        />
                        <Column
                            label={translate('tours.columns.lowestPrice')}
                            render={({priceTiers}) =>
                                priceTiers.length > 0 ? formatPrice(getLowestPriceCents(priceTiers)) : '–'
                            }
                        />
                        <Column
                            label={translate('tours.columns.rating')}
                            render={tour =>
                                tour.ratingCount > 0 ? `${formatDecimal(tour.ratingAvg)} (${tour.ratingCount})` : '–'
                            }
                        />
                        <Column
                            label={translate('common.status')}
                            render={tour => <PublicationChip isPublished={tour.status === 'published'} />}
                        />
                    </ListTable>
                </ListContent>
            </ListBase>
        </Page>
    );
}
