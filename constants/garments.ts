const SLEEVE_AND_NECK_FIELDS = ['armhole', 'sleeve', 'sleeve opening', 'front neck', 'back neck'];
const BLOUSE_FIELDS = [
  'length',
  'shoulder',
  'upper chest',
  'bust',
  'under-bust',
  'waist',
  ...SLEEVE_AND_NECK_FIELDS,
  'apex',
];
const KURTI_FIELDS = ['length', 'shoulder', 'bust', 'waist', 'hip', ...SLEEVE_AND_NECK_FIELDS];
const SALWAR_FIELDS = ['length', 'waist', 'hip', 'thigh', 'knee', 'calf', 'bottom opening', 'crotch'];
const SHIRT_FIELDS = ['length', 'neck', 'shoulder', 'chest', 'waist', 'hip', 'sleeve', 'cuff'];

/** The measurement keys that each garment type suggests, in the order that they are taken. */
export const GARMENT_TEMPLATES = {
  Blouse: BLOUSE_FIELDS,
  Kurti: KURTI_FIELDS,
  Lehenga: [...BLOUSE_FIELDS, 'skirt waist', 'hip', 'skirt length'],
  Salwar: SALWAR_FIELDS,
  Gown: KURTI_FIELDS,
  Anarkali: KURTI_FIELDS,
  Trousers: SALWAR_FIELDS,
  Shirt: SHIRT_FIELDS,
  Kurta: SHIRT_FIELDS,
  Sherwani: SHIRT_FIELDS,
};

export type GarmentType = keyof typeof GARMENT_TEMPLATES;

export const GARMENT_TYPES = Object.keys(GARMENT_TEMPLATES) as readonly GarmentType[];

/** The template of a garment that matches no type. */
export const DEFAULT_TEMPLATE = ['length', 'shoulder', 'bust', 'waist', 'hip', 'sleeve'];

/** Other names and spellings of each type, in lower case. */
export const GARMENT_ALIASES: Partial<Record<GarmentType, string[]>> = {
  Kurti: ['kameez'],
  Lehenga: ['lehnga', 'lehanga', 'ghagra'],
  Salwar: ['shalwar', 'churidar'],
  Gown: ['dress'],
  Trousers: ['trouser', 'pant', 'palazzo'],
};
