import {editableTourSchema, type EditableTour} from '@miette/domain/operator';
import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import {Box, Button, Stack, Tab, Tabs} from '@mui/material';
import type {ReactElement} from 'react';
import {useNotify} from 'react-admin';
import type {FieldPath} from 'react-hook-form';
import {Link, useParams} from 'react-router-dom';
import {DeleteRecordButton} from '../../components/DeleteRecordButton';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {PublicationChip} from '../../components/StatusChip';
import {ConflictDialog} from '../../forms/ConflictDialog';
import type {FieldProblem} from '../../forms/fieldProblems';
import {SchemaForm} from '../../forms/SchemaForm';
import {useIsUploading} from '../../forms/UploadButton';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {describeFieldValue} from './describeFieldValue';
import {DetailsTab} from './DetailsTab';
import {RouteTab} from './RouteTab';
import {StopsTab} from './StopsTab';
import type {TourFormValues} from './tourFormValues';
import {describeField, listTourProblems} from './tourProblems';
import {TourSaveBar} from './TourSaveBar';
import {EDITOR_TABS, useEditorLocation} from './useEditorLocation';
import {useTourEditor} from './useTourEditor';

function TourActions({tour, onDeleted}: {tour: EditableTour; onDeleted: () => void}): ReactElement {
    const {translate, selectText} = useI18n();
    return (
        <>
            {tour.status === 'draft' && (
                <DeleteRecordButton resource="tours" id={tour.id} name={selectText(tour.title)} onDeleted={onDeleted} />
            )}
            <Button component={Link} to={`/calendar?tourId=${tour.id}`} variant="outlined" startIcon={<CalendarIcon />}>
                {translate('calendar.title')}
            </Button>
        </>
    );
}

function TourEditor({initialTour}: {initialTour: EditableTour | null}): ReactElement {
    const i18n = useI18n();
    const {form, savedRecord: savedTour, conflicts, dismissConflict, saveTour} = useTourEditor(initialTour);
    const {tab, stopIndex, showTab, showStop, showField} = useEditorLocation();
    const notify = useNotify();
    const isUploading = useIsUploading();

    function showProblem({path, message}: FieldProblem): void {
        form.setError(path as FieldPath<TourFormValues>, {message});
        showField(path);
    }

    function showFirstProblem(): void {
        notify('common.invalidForm', {type: 'error'});
        showField(listTourProblems(form.getValues(), i18n)[0].path);
    }

    return (
        <Page
            title={savedTour ? i18n.selectText(savedTour.title) : i18n.translate('tours.create')}
            status={<PublicationChip isPublished={savedTour?.status === 'published'} />}
            backPath="/tours"
            actions={savedTour && <TourActions tour={savedTour} onDeleted={form.reset} />}>
            <SchemaForm form={form} onSubmit={saveTour} onInvalid={showFirstProblem}>
                <Stack spacing={3}>
                    <Tabs value={tab} onChange={(_event, selectedTab) => showTab(selectedTab)}>
                        {EDITOR_TABS.map(name => (
                            <Tab
                                key={name}
                                disabled={isUploading}
                                value={name}
                                label={i18n.translate(`tours.tabs.${name}`)}
                            />
                        ))}
                    </Tabs>
                    {/* The response to a save replaces the form's values, so nothing can be typed meanwhile. */}
                    <Box inert={form.formState.isSubmitting} sx={{minHeight: 'calc(100vh - 256px)'}}>
                        {tab === 'details' && <DetailsTab />}
                        {tab === 'route' && <RouteTab onSelectStop={showStop} />}
                        {tab === 'stops' && <StopsTab stopIndex={stopIndex} onSelectStop={showStop} />}
                    </Box>
                    <TourSaveBar savedTour={savedTour} onSelectProblem={showProblem} />
                </Stack>
                <ConflictDialog
                    conflicts={conflicts}
                    describeField={describeField}
                    describeValue={describeFieldValue}
                    onResolve={dismissConflict}
                />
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
