import {calculateQuizScore, type QuizQuestion} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Hero} from '../../../components/Hero';
import {Timeline, type TimelineItem} from '../../../components/Timeline';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLocale} from '../../../hooks/useLocale';

export function QuizScore({
    questions,
    answerIndexes,
}: {
    questions: QuizQuestion[];
    answerIndexes: number[];
}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const score = calculateQuizScore(questions, answerIndexes);
    const title = t('tour.stop.quizScore', {score, total: questions.length});
    const items = questions.map(({prompt, choices, correctIndex}, index): TimelineItem => {
        const isCorrect = answerIndexes[index] === correctIndex;
        return {
            marker: isCorrect ? 'check' : 'close',
            tone: isCorrect ? 'success' : 'error',
            title: prompt[locale],
            subtitle: t('tour.quiz.answer', {answer: choices[correctIndex][locale]}),
        };
    });
    useAnnouncement(title);
    return (
        <>
            <Hero
                icon="lightbulb-on-outline"
                title={title}
                message={t(score === questions.length ? 'tour.quiz.perfectScore' : 'tour.quiz.partialScore')}
            />
            <Card>
                <Timeline items={items} />
            </Card>
        </>
    );
}
