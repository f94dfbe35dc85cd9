import type { Page } from '@playwright/test';
import { parcelPhoto } from '../demo/pictures.ts';
import { Film, type Words } from './film.ts';

interface Stage {
  page: Page;
  film: Film;
  /** Saves the screen for the manual. */
  picture(name: string): Promise<unknown>;
}

const MESSAGE =
  'buna, 2 colete de 30kg de la Maria Pop, Vicovu de Sus, 0740 000 301 pt Ion Pop 14 Oak Rd Luton lu12bq 07400123499, ramburs 60 lire';
const SAVE: Words = ['Save', 'Salvează'];

async function dispatcher({ film, picture }: Stage) {
  await film.press(film.find('button', ['New order', 'Comandă nouă']), [
    'Every order is here. Add a new one.',
    'Toate comenzile sunt aici. Adaugă una nouă.',
  ]);
  const message = film.find('textbox', ['Paste a message', 'Lipește un mesaj']);
  await film.press(message, ['Paste the customer’s message.', 'Lipește mesajul clientului.']);
  await message.fill(MESSAGE);
  await film.press(film.find('button', SAVE), [
    'The form fills itself in. Check it and save.',
    'Formularul se completează singur. Verifică și salvează.',
  ]);
  await film.press(film.find('link', ['Routes', 'Rute']), [
    'To plan a route, open Routes.',
    'Ca să planifici o rută, deschide Rute.',
  ]);
  await film.press(film.find('button', ['New route', 'Rută nouă']), [
    'Start a new route.',
    'Începe o rută nouă.',
  ]);
  await film.press(film.find('checkbox', ['Select all', 'Alege tot']), [
    'Pick the orders.',
    'Alege comenzile.',
  ]);
  await film.press(film.find('button', ['Optimise', 'Optimizează']), [
    'Optimise finds the best order of stops.',
    'Optimizează găsește cea mai bună ordine a opririlor.',
  ]);
  await film.settle();
  const assign = film.find('button', ['Assign', 'Alocă']);
  await film.show(
    ['The times count breaks, rests and the ferry.', 'Orele țin cont de pauze, odihnă și feribot.'],
    assign,
  );
  await picture('route-builder');
  await assign.click();
  await film.press(film.find('button', ['Ionuț', 'Ionuț']), [
    'Choose a driver, and the route is on their phone.',
    'Alege șoferul și ruta ajunge pe telefonul lui.',
  ]);
  await film.find('link', ['Map', 'Hartă']).click();
  await film.settle();
  await film.show([
    'The map shows each van, and what needs you.',
    'Harta arată fiecare mașină și ce are nevoie de tine.',
  ]);
}

async function driver({ page, film, picture }: Stage) {
  await film.press(film.find('button', ['Start route', 'Pornește']), [
    'Start your route.',
    'Pornește ruta.',
  ]);
  await film.show(
    ['Call, write or navigate with one tap.', 'Suni, scrii sau navighezi dintr-o apăsare.'],
    film.find('button', ['Navigate', 'Navig']),
  );
  await film.find('button', ['Undo', 'Anulează']).waitFor({ state: 'hidden' });
  await film.settle();
  await picture('my-route');

  const pickedUp = film.find('button', ['Picked up$', 'Ridicat$']);
  await film.settle();
  for (let first = true; await pickedUp.isVisible(); first = false) {
    const press = (target: typeof pickedUp, caption: Words) =>
      first ? film.press(target, caption) : target.click();
    await press(pickedUp, ['At the sender’s door, tap Picked up.', 'La expeditor, apasă Ridicat.']);
    const chooser = page.waitForEvent('filechooser');
    await press(film.find('button', ['Take a photo', 'Fă o poză']), [
      'Photograph the parcel.',
      'Fă o poză coletului.',
    ]);
    await (
      await chooser
    ).setFiles({
      name: 'parcel.png',
      mimeType: 'image/png',
      buffer: Buffer.from(await (await parcelPhoto()).arrayBuffer()),
    });
    await press(film.find('button', SAVE), [
      'Save. It works without signal too.',
      'Salvează. Merge și fără semnal.',
    ]);
    await film.settle();
  }

  await film.press(film.find('button', ['Delivered$', 'Livrat$']), [
    'At the recipient’s, tap Delivered.',
    'La destinatar, apasă Livrat.',
  ]);
  await film.press(film.find('button', SAVE), [
    'Check who took it and what they paid.',
    'Verifică cine l-a primit și cât a plătit.',
  ]);
  await film.show([
    'A wrong tap can be undone for a few seconds.',
    'O apăsare greșită se poate anula câteva secunde.',
  ]);
}

async function admin({ page, film }: Stage) {
  const settings = film.find('link', ['Settings', 'Setări']);
  await film.press(settings, [
    'Your company is set up in Settings.',
    'Firma se configurează din Setări.',
  ]);
  await film.press(film.find('button', ['Branding', 'Siglă']), [
    'Start with what customers see.',
    'Începe cu ce văd clienții.',
  ]);
  await film.show([
    'Your logo and colour go on emails and tracking pages.',
    'Sigla și culoarea apar în emailuri și pe pagina de urmărire.',
  ]);
  await settings.click();
  await film.find('button', ['People', 'Echipa']).click();
  await film.press(film.find('button', ['Add a person', 'Adaugă un coleg']), [
    'In People, add dispatchers and drivers.',
    'În Echipa, adaugă dispeceri și șoferi.',
  ]);
  await film.show([
    'Invite them by email, or give them a password.',
    'Invită-i pe email sau dă-le tu o parolă.',
  ]);
  await page.keyboard.press('Escape');
  await settings.click();
  await film.find('button', ['Tariffs', 'Tarife']).click();
  await film.show([
    'Tariffs price each order by its weight.',
    'Tarifele dau prețul fiecărei comenzi după greutate.',
  ]);
  await film.find('link', ['Money', 'Bani']).click();
  await film.press(film.find('button', ['Export', 'Export']), [
    'Money shows what each driver took and earned.',
    'În Bani vezi cât a încasat și a câștigat fiecare șofer.',
  ]);
  await film.show([
    'Export Excel or PDF for the accountant.',
    'Exportă Excel sau PDF pentru contabil.',
  ]);
}

const DESK = { width: 1280, height: 760 };

export const SCENES = [
  { role: 'dispatcher', viewport: DESK, play: dispatcher },
  { role: 'driver', viewport: { width: 390, height: 800 }, play: driver },
  { role: 'admin', viewport: DESK, play: admin },
] as const;
