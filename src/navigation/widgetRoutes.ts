export type WidgetRoute = { name: 'widgetsHelp' };
