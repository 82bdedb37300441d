const es = {
  title: 'Inicio',
  greeting: 'Hola, {{name}}',
  modules: 'Módulos',
  pendingCount: '{{title}}, pendientes: {{pendingCount}}',
  emptyTitle: 'Todavía no tenés módulos habilitados',
  emptyHint: 'Pedile a quien administra tu organización que revise tu rol.',
};

const en: typeof es = {
  title: 'Home',
  greeting: 'Hello, {{name}}',
  modules: 'Modules',
  pendingCount: '{{title}}, pending: {{pendingCount}}',
  emptyTitle: 'You have no modules yet',
  emptyHint: 'Ask your organization’s administrator to check your role.',
};

export const home = {es, en};
