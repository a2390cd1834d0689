import { fold } from '@crewlark/core';
import { wordsIn } from '../wordLists';

export const workVerbs = wordsIn(`
  abrillantar abrir acabar actualizar afilar ajustar alicatar añadir apagar archivar arreglar aspirar
  atender avisar bajar barnizar barrer buscar cambiar cargar cerrar cobrar cocer cocinar coger colgar
  colocar comprar comprobar confirmar contar contestar cortar coser cuadrar cubrir decorar dejar
  desatascar descalcificar descargar descongelar desengrasar desinfectar desmontar devolver doblar
  encargar encender engrasar entregar enviar escribir esterilizar etiquetar firmar formar fregar freír
  guardar hacer hornear imprimir inspeccionar instalar ir lavar lijar limpiar llamar llenar llevar mandar
  medir meter mirar montar mover ordenar organizar pagar pasar pedir pelar pintar planchar podar poner
  preparar probar publicar pulir quitar recibir recoger regar rellenar renovar reparar repartir repasar
  reponer reservar responder retirar revisar sacar sacudir secar sellar servir subir sustituir tapar
  tender terminar tirar traer vaciar ventilar
`);

export const stem = (word: string): string =>
  word
    .replace(/(?<=...)(?:es|s)$/, '')
    .replace(
      /(?<=...)(?:acion|ionar|ion|amiento|eza|ura|ando|iendo|aron|ieron|amo|[ai]d[oa]|[aei]r|[aeo])$/,
      '',
    )
    .replace(/gu$/, 'g')
    .replace(/qu$/, 'c')
    .replace('ie', 'e');

const irregular = new Map(
  Object.entries({
    hag: 'hacer',
    haz: 'hacer',
    pong: 'poner',
    repong: 'reponer',
    traig: 'traer',
    vay: 'ir',
    pid: 'pedir',
    mid: 'medir',
    sirv: 'servir',
    sustituy: 'sustituir',
    fri: 'freír',
    cuez: 'cocer',
    coj: 'coger',
    recoj: 'recoger',
  }),
);

const byRoot = new Map(workVerbs.map((verb) => [fold(verb).slice(0, -2), verb]));

/** "Barra", "frieguen" and "saque" give "barrer", "fregar" and "sacar". */
export function infinitive(word: string): string | undefined {
  const root = /^(.{2,})[ae](?:n|mos)?$/.exec(word)?.[1];
  if (!root) return irregular.get(word);
  const plain = root.replace(/qu$/, 'c').replace(/gu$/, 'g');
  const spellings = [
    plain,
    plain.replace(/c$/, 'z'),
    plain.replace('ie', 'e'),
    plain.replace('ue', 'o'),
  ];
  return irregular.get(root) ?? spellings.map((each) => byRoot.get(each)).find(Boolean);
}
