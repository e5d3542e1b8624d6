import {editableTourSchema, type EditableTour} from '@miette/domain/operator';
import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import {Button, Stack, Tab, Tabs} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {Link, useParams} from 'react-router-dom';
import {DeleteRecordButton} from '../../components/DeleteRecordButton';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {PublicationChip} from '../../components/StatusChip';
import {SchemaForm} from '../../forms/SchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {ConflictDialog} from './ConflictDialog';
import {DetailsTab} from './DetailsTab';
import {RouteTab} from './RouteTab';
import {StopsTab} from './StopsTab';
import {listTourProblems, locateField, type EditorLocation} from './tourProblems';
import {TourSaveBar} from './TourSaveBar';
import {useTourEditor} from './useTourEditor';

const TABS = ['details', 'route', 'stops'] as const;

function TourActions({tour}: {tour: EditableTour}): ReactElement {
    const {translate, selectText} = useI18n();
    return (
        <>
            {tour.status === 'draft' && (
                <DeleteRecordButton resource="tours" id={tour.id} name={selectText(tour.title)} />
            )}
            <Button component={Link} to={`/calendar?tourId=${tour.id}`} variant="outlined" startIcon={<CalendarIcon />}>
                {translate('calendar.title')}
            </Button>
        </>
    );
}

function TourEditor({initialTour}: {initialTour: EditableTour | null}): ReactElement {
    const i18n = useI18n();
    const {form, savedTour, conflicts, dismissConflict, saveTour} = useTourEditor(initialTour);
    const [{tab, stopIndex}, setLocation] = useState<EditorLocation>({tab: 'details', stopIndex: 0});
    const isPublished = savedTour?.status === 'published';

    const showField = (path: string): void => setLocation(locateField(path));
    const showStop = (index: number): void => setLocation({tab: 'stops', stopIndex: index});

    return (
        <Page
            title={savedTour ? i18n.selectText(savedTour.title) : i18n.translate('tours.create')}
            status={<PublicationChip isPublished={isPublished} />}
            backPath="/tours"
            actions={savedTour && <TourActions tour={savedTour} />}>
            <SchemaForm
                form={form}
                onSubmit={saveTour}
                onInvalid={() => showField(listTourProblems(form.getValues(), i18n)[0].path)}>
                <Stack spacing={3}>
                    <Tabs value={tab} onChange={(_event, selectedTab) => setLocation({tab: selectedTab, stopIndex})}>
                        {TABS.map(name => (
                            <Tab key={name} value={name} label={i18n.translate(`tours.tabs.${name}`)} />
                        ))}
                    </Tabs>
                    {/* The response to a save replaces the form's values, so nothing can be typed meanwhile. */}
                    <div inert={form.formState.isSubmitting}>
                        {tab === 'details' && <DetailsTab />}
                        {tab === 'route' && <RouteTab onSelectStop={showStop} />}
                        {tab === 'stops' && <StopsTab stopIndex={stopIndex} onSelectStop={showStop} />}
                    </div>
                    <TourSaveBar isPublished={isPublished} onSelectField={showField} />
                </Stack>
                <ConflictDialog conflicts={conflicts} onResolve={dismissConflict} />
            </SchemaForm>
        </Page>
    );
}

export function TourCreateScreen(): ReactElement {
    return <TourEditor initialTour={null} />;
}

export function TourEditScreen(): ReactElement {
    const query = useOperatorQuery(editableTourSchema, `/tours/${useParams().id}`);
    return <QueryView query={query}>{tour => <TourEditor key={tour.id} initialTour={tour} />}</QueryView>;
}
