import { fold } from '@crewlark/core';
import { wordsIn } from '../wordLists';

export const workVerbs = wordsIn(`
  abonar abrillantar abrir acabar acomodar acompañar actualizar afilar agendar aislar ajustar
  alicatar alimentar alinear amarrar amasar anotar añadir apagar aplicar apretar archivar armar
  arreglar asear aspirar atender atornillar avisar bajar barnizar barrer batir blanquear botar
  buscar calentar calibrar cambiar cargar cepillar cerrar checar chequear clasificar clavar cobrar
  cocer cocinar coger colar colgar colocar comprar comprobar conectar confirmar congelar conseguir
  contactar contar contestar contratar cortar coser cotizar cuadrar cubrir dar decorar dejar
  depositar derribar desatascar desbrozar descalcificar descargar desconectar descongelar desembalar
  desempacar desempolvar desenchufar desengrasar desinfectar desmontar despejar devolver diseñar
  doblar echar embalar empacar empapelar empaquetar encargar encender encerar encintar enfoscar
  engrasar enjuagar enlucir enmasillar enseñar entregar entrevistar envasar enviar envolver enyesar
  escanear escribir escurrir esterilizar estirar etiquetar excavar exprimir facturar firmar formar
  fotografiar fregar freír fumigar gestionar guardar hablar hacer hervir hornear impermeabilizar
  imprimir inflar inspeccionar instalar inventariar ir juntar lavar levantar lijar limpiar llamar
  llenar llevar lubricar lustrar mandar marinar medir meter mezclar mirar moler montar mover nivelar
  ordenar organizar pagar pasar pedir pegar pelar pesar picar pintar planchar plantar plastificar
  podar poner preparar presupuestar probar programar publicar pulir purgar quitar rallar rascar
  rebanar recargar recibir reciclar reclamar recoger recolocar recortar redactar reemplazar reforzar
  regar rehacer rellenar remojar renovar reordenar reorganizar reparar repartir repasar repintar
  reponer resanar reservar responder restaurar resurtir retirar retocar revisar rotar rotular sacar
  sacudir secar sellar separar servir soldar subir surtir sustituir taladrar tallar tapar tapizar
  tender terminar tirar tomar tostar traer tramitar trapear trocear vaciar vender ventilar verificar
  vigilar
`);

export const synonyms = [
  'arreglar reparar',
  'pedir encargar comprar',
  'limpiar fregar lavar trapear',
  'revisar comprobar checar inspeccionar',
  'enviar mandar',
  'reponer rellenar surtir',
  'cambiar sustituir reemplazar',
  'instalar colocar montar poner',
  'sacar tirar',
].map(wordsIn);

const participleRoots: Record<string, string> = {
  puest: 'pon',
  pus: 'pon',
  vuelt: 'volv',
  scrit: 'scrib',
  impres: 'imprim',
  biert: 'br',
};

export const getStem = (word: string): string =>
  word
    .replace(/(?<=...)(?:es|s)$/, '')
    .replace(
      /(puest|pus|vuelt|scrit|impres|biert)[aeo]$/,
      (_, root: string) => participleRoots[root] ?? root,
    )
    .replace(
      /(?<=...)(?:acion|ionar|ion|amiento|eza|ura|ando|iendo|aron|ieron|[ai]mo|[ai]d[oa]|[aei]r|io|[aeio])$/,
      '',
    )
    .replace(/(?<=...)i$/, '')
    .replace(/gu$/, 'g')
    .replace(/(?:qu|z)$/, 'c')
    .replace('ie', 'e');

const irregular = new Map(
  Object.entries({
    hag: 'hacer',
    haz: 'hacer',
    pon: 'poner',
    repon: 'reponer',
    den: 'dar',
    ve: 'ver',
    le: 'leer',
    dig: 'decir',
    consig: 'conseguir',
    hierv: 'hervir',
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

/** Reverts the spelling changes before a final e, as in "saque" and "pague". */
const normalizeRoot = (root: string): string => root.replace(/qu$/, 'c').replace(/gu$/, 'g');

/** "Barra", "frieguen" and "sacara" give "barrer", "fregar" and "sacar". */
export function findInfinitive(word: string): string | undefined {
  const roots = [/^(.{2,})[ae](?:n|s|mos)?$/, /^(.{2,})(?:ara|iera|ase|iese)n?$/].flatMap(
    (pattern) => pattern.exec(word)?.[1] ?? [],
  );
  const spellings = roots.flatMap((root) => {
    const normalized = normalizeRoot(root);
    return [
      root,
      normalized,
      normalized.replace(/c$/, 'z'),
      normalized.replace('ie', 'e'),
      normalized.replace('ue', 'o'),
    ];
  });
  const verbs = spellings.map((root) => irregular.get(root) ?? byRoot.get(root));
  return irregular.get(word) ?? verbs.find(Boolean);
}

/** A subjunctive in -e belongs to an -ar verb. One in -a is ambiguous, so it gives `undefined`. */
export function guessInfinitive(word: string): string | undefined {
  const root = /^(.{3,})en?$/.exec(word)?.[1];
  return root && `${normalizeRoot(root.replace(/c$/, 'z'))}ar`;
}
