const es = {
  title: 'Organización y empresa',
  open: '{{title}}, {{name}}. Cambiar de organización o empresa',
};

const en: typeof es = {
  title: 'Organization and company',
  open: '{{title}}, {{name}}. Switch organization or company',
};

export const switcher = {es, en};
