export const ALERT_KINDS = {
  dailySummary: {
    icon: 'sunny',
    tone: 'brand',
    label: 'Daily summary',
    detail: 'Yesterday’s orders and profit, at 8 AM',
  },
  mondayRecap: { icon: 'calendar', tone: 'info', label: 'Monday recap', detail: 'Last week’s orders and profit' },
  lowStock: {
    icon: 'alert-circle',
    tone: 'warn',
    label: 'Low stock',
    detail: 'Once, when something starts to run out',
  },
};
