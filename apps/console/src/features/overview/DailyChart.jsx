import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: 'var(--muted)', fontSize: 12 } };
const TOOLTIP_STYLE = { background: 'var(--card)', border: '1px solid var(--divider)', borderRadius: 12, fontSize: 13 };

function formatDay(isoDate) {
  return format(parseISO(isoDate), 'd MMM');
}

export function DailyChart({ days, title, dataKey, color, formatValue, formatTick }) {
  return (
    <BarChart responsive width="100%" height="100%" data={days} aria-label={`${title} by day`}>
      <CartesianGrid vertical={false} stroke="var(--divider)" />
      <XAxis dataKey="day" tickFormatter={formatDay} minTickGap={40} {...AXIS_PROPS} />
      <YAxis width="auto" allowDecimals={false} tickFormatter={formatTick} {...AXIS_PROPS} />
      <Tooltip
        cursor={{ fill: 'var(--neutral-tint)' }}
        contentStyle={TOOLTIP_STYLE}
        labelFormatter={formatDay}
        formatter={(value) => formatValue(value)}
      />
      <Bar
        name={title}
        dataKey={dataKey}
        fill={color}
        radius={[4, 4, 0, 0]}
        maxBarSize={28}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
