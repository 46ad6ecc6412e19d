// A demo company's own web site. All that it knows of Miftah is the script tag at its end.
import { directionOf, type Language } from '../../domain/language';
import { DESK_URL, WEB_URL } from '../addresses';
import type { CompanyPlan } from '../demo/company';
import { drawCar, DUNES, type CarShape } from './drawings';
import { WORDS } from './words';

type Showroom = CompanyPlan['locations'][number];

const SHOWN_CARS: { shape: CarShape; paint: string }[] = [
  { shape: 'offRoader', paint: '#5f7a6c' },
  { shape: 'crossover', paint: '#a5402f' },
  { shape: 'saloon', paint: '#8fa3b3' },
];

function carCards({ facts }: CompanyPlan, { currency }: Showroom, language: Language): string {
  const money = new Intl.NumberFormat(`${language}-u-nu-latn`, {
    style: 'currency',
    currency,
    maximumFractionDigits: 0,
  });
  return SHOWN_CARS.map(({ shape, paint }, index) => {
    const model = facts.models[index];
    const price = model?.prices[currency];
    if (!model || !price) return '';
    return `<li>${drawCar(shape, paint)}
      <h3>${language === 'ar' ? model.arabicName : `${model.make} ${model.name}`}</h3>
      <p>${WORDS[language].from} ${money.format(price)}</p></li>`;
  }).join('');
}

/** Nothing is escaped here, since every value comes from dev/demo and none from a request. */
export function dealerPage(company: CompanyPlan, showroom: Showroom, language: Language): string {
  const words = WORDS[language];
  const other = words.otherLanguage;
  const services = [...words.services, { title: words.visit, text: showroom.address?.[language] }];

  return `<!doctype html>
<html lang="${language}" dir="${directionOf(language)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${company.tenant.name}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/dealer/styles.css">
</head>
<body>
  <aside>${words.demo} <a href="${DESK_URL}">${words.backToDesk}</a></aside>
  <header>
    <strong lang="en">${company.tenant.name}</strong>
    <nav>
      <a href="#cars">${words.cars}</a>
      <a href="#owners">${words.owners}</a>
      <a href="?lang=${other.code}" lang="${other.code}">${other.name}</a>
    </nav>
  </header>
  <main>
    <section class="hero">
      <div>
        <h1>${words.headline}</h1>
        <p>${words.lead}</p>
        <a class="action" href="#cars">${words.seeCars}</a>
      </div>
      <div class="scene">${DUNES}${drawCar('offRoader', '#fbf8f1')}</div>
    </section>
    <section id="cars">
      <h2>${words.cars}</h2>
      <ul>${carCards(company, showroom, language)}</ul>
    </section>
    <section id="owners">
      <h2>${words.owners}</h2>
      <ul>${services.map(({ title, text }) => `<li><h3>${title}</h3><p>${text}</p></li>`).join('')}</ul>
    </section>
  </main>
  <script src="${WEB_URL}/chat/widget.js" data-company="${company.tenant.id}" data-location="${showroom.id}" async></script>
</body>
</html>`;
}
