import type {Dashboard} from '@miette/domain/operator';
import type {ReactElement} from 'react';
import {Bar, BarChart, CartesianGrid, ReferenceLine, Tooltip, XAxis, YAxis} from 'recharts';
import {useI18n} from '../../hooks/useI18n';
import {colors} from '../../styles/theme';

const LABEL_STYLE = {fill: colors.secondaryText, fontSize: 13};
const TOOLTIP_STYLE = {borderRadius: 8, borderColor: colors.border};

export function BookingsChart({bookingsPerDay, today}: Pick<Dashboard, 'bookingsPerDay' | 'today'>): ReactElement {
    const {translate, formatDate} = useI18n();
    return (
        <BarChart responsive width="100%" height={260} data={bookingsPerDay} margin={{top: 24, right: 16}}>
            <CartesianGrid vertical={false} stroke={colors.border} />
            <XAxis
                dataKey="date"
                interval={6}
                tick={LABEL_STYLE}
                stroke={colors.border}
                tickFormatter={date => formatDate(date, {day: 'numeric', month: 'short'})}
            />
            <YAxis allowDecimals={false} width={40} tick={LABEL_STYLE} axisLine={false} tickLine={false} />
            <Tooltip
                cursor={{fill: colors.background}}
                contentStyle={TOOLTIP_STYLE}
                separator=" "
                labelFormatter={date => formatDate(String(date))}
            />
            <ReferenceLine
                x={today}
                stroke={colors.accent}
                strokeWidth={3}
                strokeLinecap="round"
                strokeDasharray="0 7"
                label={{...LABEL_STYLE, value: translate('dashboard.today'), position: 'top'}}
            />
            <Bar
                dataKey="bookingCount"
                name={translate('bookings.title')}
                fill={colors.primary}
                radius={[4, 4, 0, 0]}
                maxBarSize={24}
                isAnimationActive={false}
            />
        </BarChart>
    );
}
