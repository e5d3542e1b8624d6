import {calculateQuizScore} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {StepProgressBar} from '../../components/StepProgressBar';
import type {ScreenParams} from '../../definitions/screens';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {hasErrorCode} from '../../utils/AppError';
import {QuizQuestionView} from './quiz/QuizQuestionView';
import {QuizScore} from './quiz/QuizScore';
import {StopGuard, type StopProps} from './TourGuard';

function Quiz({booking, stop}: StopProps): ReactElement {
    const {t} = useTranslation();
    const {dismissModal} = useNavigation();
    const {progress} = useServices();
    // A content refresh must not change the questions halfway through.
    const [questions] = useState(stop.quizQuestions);
    const [questionIndex, setQuestionIndex] = useState(0);
    const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
    const save = useMutation({mutationFn: (score: number) => progress.saveQuizScore(booking.id, stop.id, score)});
    const isLastQuestion = questionIndex === questions.length - 1;

    function answerQuestion(choiceIndex: number): void {
        const updatedIndexes = [...answerIndexes, choiceIndex];
        setAnswerIndexes(updatedIndexes);
        if (isLastQuestion) {
            save.mutate(calculateQuizScore(questions, updatedIndexes));
        }
    }

    if (questionIndex === questions.length) {
        const score = calculateQuizScore(questions, answerIndexes);
        const canRetry = !hasErrorCode(save.error, 'already_done', 'tour_not_open');
        return (
            <Screen footer={<Button label={t('tour.backToMap')} onPress={dismissModal} />}>
                <ErrorNotice
                    error={save.error}
                    action={canRetry ? {label: t('common.retry'), onPress: () => save.mutate(score)} : undefined}
                />
                <QuizScore questions={questions} answerIndexes={answerIndexes} />
            </Screen>
        );
    }
    const answerIndex = answerIndexes.at(questionIndex) ?? null;
    const nextButton = (
        <Button
            label={t(isLastQuestion ? 'tour.quiz.showScore' : 'tour.quiz.next')}
            isDisabled={answerIndex === null}
            onPress={() => setQuestionIndex(questionIndex + 1)}
        />
    );
    return (
        // The key returns the scroll position to the top for each question.
        <Screen key={questionIndex} footer={nextButton}>
            <StepProgressBar
                label={t('tour.quiz.position', {position: questionIndex + 1, total: questions.length})}
                shortLabel={`${questionIndex + 1}/${questions.length}`}
                doneFlags={questions.map((_question, index) => index < answerIndexes.length)}
            />
            <QuizQuestionView question={questions[questionIndex]} answerIndex={answerIndex} onAnswer={answerQuestion} />
        </Screen>
    );
}

export function QuizScreen(params: ScreenParams['Tour/Quiz']): ReactElement {
    useScreenTitle(useTranslation().t('common.stopTypes.quiz'));
    return <StopGuard {...params}>{stopProps => <Quiz {...stopProps} />}</StopGuard>;
}
