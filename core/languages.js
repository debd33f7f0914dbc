export const UI_LANGUAGES = ['en', 'fr', 'ar', 'fa'];

const RTL_LANGUAGES = ['ar', 'fa', 'he', 'ps', 'ur'];

// Code, own name, then the name in each interface language (from Unicode CLDR).
// Hermes has no Intl.DisplayNames.
const ROWS = [
  ['en', 'English', 'English', 'anglais', 'الإنجليزية', 'انگلیسی'],
  ['fr', 'français', 'French', 'français', 'الفرنسية', 'فرانسوی'],
  ['ar', 'العربية', 'Arabic', 'arabe', 'العربية', 'عربی'],
  ['fa', 'فارسی', 'Persian', 'persan', 'الفارسية', 'فارسی'],
  ['es', 'español', 'Spanish', 'espagnol', 'الإسبانية', 'اسپانیایی'],
  ['zh', '中文', 'Chinese', 'chinois', 'الصينية', 'چینی'],
  ['hi', 'हिन्दी', 'Hindi', 'hindi', 'الهندية', 'هندی'],
  ['pt', 'português', 'Portuguese', 'portugais', 'البرتغالية', 'پرتغالی'],
  ['am', 'አማርኛ', 'Amharic', 'amharique', 'الأمهرية', 'امهری'],
  ['bn', 'বাংলা', 'Bangla', 'bengali', 'البنغالية', 'بنگالی'],
  ['cs', 'čeština', 'Czech', 'tchèque', 'التشيكية', 'چکی'],
  ['da', 'dansk', 'Danish', 'danois', 'الدانمركية', 'دانمارکی'],
  ['de', 'Deutsch', 'German', 'allemand', 'الألمانية', 'آلمانی'],
  ['el', 'Ελληνικά', 'Greek', 'grec', 'اليونانية', 'یونانی'],
  ['fi', 'suomi', 'Finnish', 'finnois', 'الفنلندية', 'فنلاندی'],
  ['gu', 'ગુજરાતી', 'Gujarati', 'goudjarati', 'الغوجاراتية', 'گجراتی'],
  ['he', 'עברית', 'Hebrew', 'hébreu', 'العبرية', 'عبری'],
  [
    'ht',
    'Haitian Creole',
    'Haitian Creole',
    'créole haïtien',
    'الكريولية الهايتية',
    'هائیتیایی',
  ],
  ['hu', 'magyar', 'Hungarian', 'hongrois', 'الهنغارية', 'مجاری'],
  ['hy', 'հայերեն', 'Armenian', 'arménien', 'الأرمنية', 'ارمنی'],
  ['id', 'Indonesia', 'Indonesian', 'indonésien', 'الإندونيسية', 'اندونزیایی'],
  ['it', 'italiano', 'Italian', 'italien', 'الإيطالية', 'ایتالیایی'],
  ['ja', '日本語', 'Japanese', 'japonais', 'اليابانية', 'ژاپنی'],
  ['ko', '한국어', 'Korean', 'coréen', 'الكورية', 'کره‌ای'],
  ['ku', 'kurdî (kurmancî)', 'Kurdish', 'kurde', 'الكردية', 'کردی'],
  ['ml', 'മലയാളം', 'Malayalam', 'malayalam', 'المالايالامية', 'مالایالامی'],
  ['ms', 'Melayu', 'Malay', 'malais', 'الماليزية', 'مالایی'],
  ['ne', 'नेपाली', 'Nepali', 'népalais', 'النيبالية', 'نپالی'],
  ['nl', 'Nederlands', 'Dutch', 'néerlandais', 'الهولندية', 'هلندی'],
  ['no', 'norsk', 'Norwegian', 'norvégien', 'النرويجية', 'نروژی'],
  ['pa', 'ਪੰਜਾਬੀ', 'Punjabi', 'pendjabi', 'البنجابية', 'پنجابی'],
  ['pl', 'polski', 'Polish', 'polonais', 'البولندية', 'لهستانی'],
  ['ps', 'پښتو', 'Pashto', 'pachto', 'البشتو', 'پشتو'],
  ['ro', 'română', 'Romanian', 'roumain', 'الرومانية', 'رومانیایی'],
  ['ru', 'русский', 'Russian', 'russe', 'الروسية', 'روسی'],
  ['si', 'සිංහල', 'Sinhala', 'cingalais', 'السنهالية', 'سینهالی'],
  ['so', 'Soomaali', 'Somali', 'somali', 'الصومالية', 'سومالیایی'],
  ['sq', 'shqip', 'Albanian', 'albanais', 'الألبانية', 'آلبانیایی'],
  ['sr', 'српски', 'Serbian', 'serbe', 'الصربية', 'صربی'],
  ['sv', 'svenska', 'Swedish', 'suédois', 'السويدية', 'سوئدی'],
  ['sw', 'Kiswahili', 'Swahili', 'swahili', 'السواحلية', 'سواحیلی'],
  ['ta', 'தமிழ்', 'Tamil', 'tamoul', 'التاميلية', 'تامیلی'],
  ['te', 'తెలుగు', 'Telugu', 'télougou', 'التيلوغوية', 'تلوگویی'],
  ['th', 'ไทย', 'Thai', 'thaï', 'التايلاندية', 'تایلندی'],
  ['ti', 'ትግርኛ', 'Tigrinya', 'tigrigna', 'التغرينية', 'تیگرینیایی'],
  ['tl', 'Filipino', 'Filipino', 'filipino', 'الفلبينية', 'فیلیپینی'],
  ['tr', 'Türkçe', 'Turkish', 'turc', 'التركية', 'ترکی استانبولی'],
  ['uk', 'українська', 'Ukrainian', 'ukrainien', 'الأوكرانية', 'اوکراینی'],
  ['ur', 'اردو', 'Urdu', 'ourdou', 'الأوردية', 'اردو'],
  ['vi', 'Tiếng Việt', 'Vietnamese', 'vietnamien', 'الفيتنامية', 'ویتنامی'],
  ['yo', 'Èdè Yorùbá', 'Yoruba', 'yoruba', 'اليوروبا', 'یوروبایی'],
];

const NAMES = new Map(ROWS.map(([code, ...names]) => [code, names]));

export const LANGUAGES = [...NAMES.keys()];

/** (code, uiLang?) → the language name in the interface language, or its own name. */
export const languageName = (code, uiLang) => {
  const name = NAMES.get(code)?.[UI_LANGUAGES.indexOf(uiLang) + 1] ?? code;
  return name[0].toUpperCase() + name.slice(1);
};

/** (code) → "rtl" | "ltr" */
export const languageDirection = code =>
  RTL_LANGUAGES.includes(code) ? 'rtl' : 'ltr';
