export const months = [
  'enero | ene',
  'febrero | feb',
  'marzo | mar',
  'abril | abr',
  'mayo | may',
  'junio | jun',
  'julio | jul',
  'agosto | ago',
  'septiembre | setiembre | sept | sep',
  'octubre | oct',
  'noviembre | nov',
  'diciembre | dic',
];

export const weekdays = [
  'domingo | dom',
  'lunes | lun',
  'martes | mar',
  'miercoles | mier | mie',
  'jueves | jue',
  'viernes | vie',
  'sabado | sab',
];

export const terms = {
  next: `proximo | proxima | siguiente`,
  last: `ultimo | ultima | {penultimate penultimo | penultima}`,
  weekdays: `<weekday> | sabados | domingos`,
  coming: `que (viene | entra) | <next> | entrante`,
  nextWeek: `[la] (<next> semana | semana <coming>) | la otra semana`,
  nextMonth: `[el] (<next> mes | mes <coming>)`,
  year: `[de | en] [el] [ano] {year #year}
    | de [el] {nextYear <next> ano | ano <coming>}
    | de el {year #yy} &($ | a las) | de este ano`,
  someMonth: `[el mes de] {month <month>} [<year>]
    | {nextMonth <nextMonth>} | [este | el] mes [actual]`,
  unknownDay: `[la] semana santa | pascua | carnaval | el puente !(de) | la quincena de <month>
    | el dia de (la madre | el padre | pago | cobro) | las (fiestas | vacaciones)`,
  dayNumber: `{day #th | #day !(<afterHour> | <unit> | punto*)}`,
  afterHour: `am | pm | en punto | y (media | cuarto) | menos | (a | -) (#hour | #:#)
    | de la <dayPart>`,
  approximately: `tipo | por ahi de | cerca de | en torno a`,
  dayPart: `manana | tarde | noche | madrugada`,
  inDayPart: `(de | por | en | a) la <dayPart> | de madrugada
    | =(<weekday> | hoy | manana) de (tarde | noche) &(a)`,
  unit: `{minutes minuto | minutos | min | mins}
    | {hours hora | horas | h}
    | {workdays (dia | dias) (laborable* | habil* | laboral*)}
    | {days dia | dias} | {weeks semana | semanas} | {fortnights quincena*} | {months mes | meses}
    | {years ano | anos}`,
  fraction: `y ({half media | medio} | [un] {quarter cuarto} | {threeQuarters 3 cuartos})`,
  plainClock: `([el | la] ({noon mediodia | medio dia} | {midnight medianoche | media noche})
        | ([un] {quarter cuarto} | {minute #day} minutos | {minute 5 | 10 | 20 | 25})
        {before para} (las | la) {hour #hour}
        | ([las | la] {digits #:#} | ([las | la] {hour #hour} | la una | una &(a | y | de la | $))
        [[horas] (y | con | {before menos}) ({half media} | [un] {quarter cuarto}
        | {minute #minutes | #day} [minutos] !(punto*)) | [h] {minute #minutes}
        !(punto* | de <month>)]) [horas | h | hs | hrs] [en punto | y pico | y algo])
        [{am am} | {pm pm | de el mediodia}] [<inDayPart>]`,
};

export const cues = {
  today: `[el dia de] hoy [mismo]`,
  tomorrow: `[el dia de] manana [mismo] | [el] (dia siguiente | <next> dia)`,
  dayAfterTomorrow: `pasado manana | [el dia] despues de manana`,
  comingWeekday: `[el | este | esta semana [el]] [dia] {weekday <weekday>} [[de] esta semana]
    | el (1th | ultimo) &(<weekdayOffset>) {weekday <weekday>}
    | este {weekday <weekday>} que viene
    | (el | este) {weekend fin de semana | finde}
    | {end [el] (final | finales | fin) de (la | esta) semana | finales de semana | esta semana
        | que [se] (termine | acabe | finalice) (la | esta) semana}`,
  laterWeek: `[el | este] (<next> {weekday <weekday>} | {weekday <weekday>}
        ([de] <nextWeek> | <coming> | ([de] dentro de | en | de aqui a) {span <duration>}))
    | (dentro de | en | de aqui a) {span <duration>} [el] {weekday <weekday>}
    | <nextWeek> [el] {weekday <weekday>}
    | el {weekend <next> fin de semana | fin de semana <coming>}
    | {vague [({end [el] final | finales} | principios | primeros) de] <nextWeek>}
    | [de] [el | este] {weekday <weekday>} en (8 | {afterNext 15}) [dias]
    | este {weekday <weekday>} no [sino] el (<coming> | otro) !(<weekday>)
    | (dentro de | en) {afterNext 2} {weekday <weekdays>}`,
  weekFromDay: `[de] (hoy | {tomorrow manana}) en (8 | {afterNext 15}) [dias] !(<unit>)`,
  dayOfMonth: `[el | este] [<next>] [{weekday <weekday>}]
        ([el] [dia] {day #th | #day} ([de | -] <someMonth> | de el {month #month} [<year>])
        | {month <month>} <dayNumber> [<year>] | (el [dia] | dia) <dayNumber>)
    | [el | este] [<next>] {weekday <weekday>} <dayNumber>
    | {nextMonth <nextMonth>} [el [dia] <dayNumber>]
    | el {nextYear <next> ano | ano <coming>} el {day #th | #day} de {month <month>}
    | (principios | primeros) de <someMonth>
    | !(mar | may) {month <month>}`,
  calendarName: `<month> | <weekday>`,
  calendarNameInDate: `(# | #th | fin | final* | principios | mediados | mes) de <month>
    | (en | hasta) <month> | <weekday> (a | y) <weekday>
    | <weekday> #day !(<unit> | punto*)`,
  weekdayOfMonth: `[el | la] ({nth 1th | 2th | 3th | 4th} | <last>)
        ({weekday <weekday>} de <someMonth> | semana de <someMonth> [[el] {weekday <weekday>}])`,
  workdayOfMonth: `[el] (1th | {last ultimo}) dia (habil | laborable | laboral) de <someMonth>`,
  endOfMonth: `[el] (fin | final | finales | <last> dia) de <someMonth>
    | este mes
    | que [se] (termine | acabe | finalice) <someMonth>`,
  middleOfMonth: `(mediados | mitad) de <someMonth>`,
  holiday: `{dec24 nochebuena}
    | {dec25 el dia de navidad | navidad $ | =((antes | despues) de) navidad}
    | {dec31 nochevieja | fin de ano $}
    | {jan1 ano nuevo} | {jan6 el dia de reyes} | {feb14 san valentin}`,
  fromNow: `(en [(un | el) plazo de | menos de] | dentro de | de aqui a) [unos | unas
        | <el> proxim*]
        <duration>
    | <duration> (a partir de | desde) ahora`,
  offset: `(<duration> | el dia) (despues de | antes de | a partir de | desde)
    | la vispera de | el dia (anterior | siguiente) a`,
  weekdayOffset: `<weekday> ((antes | despues) de | (anterior | siguiente | posterior) a)`,
  minutesToHour: ``,
  earlierThan: `antes | vispera | anterior`,
  laterThan: `despues`,

  amountOfTime: `({count #} | una) {hours hora | horas | h} [y] {extraMinutes #minutes}
        !(<countedThing>)
    | ({count 3} | un) {quarters (cuarto | cuartos) de hora}
    | ({halfOf media | medio} | un {couple par} de | {few unos | unas} [pocos | pocas]
        | {count #.# | #} [<fraction>] | <un>
        | &((hora | dia | semana | mes) <fraction>)) <unit> [<fraction>]`,
  duration: `<amountOfTime> [[y] <amountOfTime>]+`,

  clock: `<plainClock>`,
  hours: `entre {from <plainClock>} y {until <plainClock>}
    | (de | desde) {from <plainClock>} (a | hasta | -) {until <plainClock>} !(<unit> | punto*)
    | {from <plainClock>} (- | a !(las) | hasta) {until <plainClock>} !(<unit> | punto*)`,
  startOfDay: `1th hora [de la manana] | temprano !(a las)`,
  endOfDay: `[el] ((fin | final) de | finalizar | acabar | terminar) (&(el dia de) | [el] dia
        | la jornada | &(hoy | manana | [el | este] <weekday>))
    | ultima hora`,
  sameTime: `(esta | estas) [misma] (hora | horas)`,
  partOfToday: `esta [misma] <dayPart>`,
  partOfDay: `<inDayPart> | (la | media) manana | media tarde
    | tarde | noche | la (noche | tarde) &(de)`,
  morning: `(la | esta | misma | media | cada) manana | mananas | madrugada`,
  afternoon: `(la | esta | misma | de | cada | ^) tarde | tardes`,
  evening: `atardecer`,
  night: `noche | noches | nocturno`,
  dateJoint: `a [el | eso de | partir de] | de | sobre | hacia | alrededor de | antes de | para
    | en | como a | temprano a | <approximately>`,

  bareTime: `[las | la] #hour [[y] #minutes | y #day]
    | [la] una | #hour (horas | h)
    | de #hour a #hour &(<countedThing>)
    | <month>`,
  bareNumber: `#`,
  bareDay: `el (#day | #th) | [el] <weekday> #day | [el] (mar | dom | vie)`,
  bareQuantity: `(las | los) #hour`,
  bareDayPart: `tarde | noche`,
  timeLead: `a | a eso de | sobre | hacia | hasta | desde | antes de | alrededor de | partir de
    | en (vez | lugar) de | para | <approximately>`,
  pointLead: `a | hasta`,
  amountLead: `para | de | con | turno*`,
  quantityLead: `para | a`,
  numberedThing: `mesa | mesas | habitacion* | sala | numero | piso | planta | portal | puerta
    | local | pasillo | furgoneta | silla | cabina | factura | pedido | talla | bloque | nave
    | apartamento | parcela | horno`,
  countedThing: `<unit> | punto* | personas | euros | grados | por 100 | % | mas !(o menos)
    | tarea* | turno* | foto* | cliente* | <numberedThing>`,

  repeat: `(cada | todos los | todas las) [{count #}]
        ({workdays (dia | dias) (laborable* | habil* | entre semana)} | dia | dias | <dayPart>
        | mananas | tardes | noches | {weekends (fin | fines) de semana}
        | {weeks semana | semanas} | {months mes | meses} | <weekdays> [[y] [los] <weekdays>]+)
    | a diario | diaria | diario | diariamente
    | {weeks semanal* | una vez (a la | por) semana | {other quincenal*}}
    | {months mensual* | una vez (a el | por) mes}
    | los <weekdays> [[y] [los] <weekdays>]+`,

  dueDate: `[[y] ([con] [la] (fecha [limite | de entrega | tope] | plazo | vencimiento) [es | de]
        | [que] (vence | venza) | (lo | la | los | las) (quiere* | necesita*) | [que] es
        | (tiene | tienen) &(hasta) | (<must> estar | que este) [hech* | list*]) | empezando
        | comenzando | que empiece] [[para] antes de | para | a [el] | a partir de | a eso de
        | a mas tardar | como muy tarde | sobre | hacia | hasta | desde | alrededor de
        | <approximately>] @when
        [como muy tarde | a mas tardar | sin falta]`,
  dueAfter: `[para] @duration (despues | mas tarde)
    | ((despues | luego | a el cabo) de | tras | pasados | pasadas) @duration`,
  unknownDate: `([para] [@when | @duration] (antes | despues) de | para) <unknownDay>
    | [para | antes de] [el] (30 | 31) de <month>
    | [a | para | antes de] [el] (fin | final*) de [el | la] (trimestre | temporada)
    | dentro de # @when`,
  datePair: `[para] @when [(o | y) [para] | despues de | (anterior | siguiente) a
        | de la semana de] @when`,
  surelyDue: `fecha | plazo | vence | antes de | tardar | empezando`,
  perhapsDue: `hasta | desde`,
  beforeTitle: `que | <verb> | <who> <must>`,
  attributive: `de`,
  beforeNoun: `<el>`,
  newDate: `(a [el] | para | hasta | antes de | (es | sea | vence) [ahora]) @when`,
  oldDate: `de @when &(… @when) | <ratherThan> | (@task | turno) de @when`,
  ratherThan: `(en (vez | lugar) de | [y] no) [a | de | para] @when`,
  delay: `aplaz* | aplac* | pospon* | pospue* | retras* | atras* | posterg* | prorrog* | demora~
    | (puede | pueden | <must>) esperar
    | que espere*
    | (deja~ | deje~) &(… (para | hasta) (@when | mas (tarde | adelante) | luego | otro))
    | amplia~ | alarga~ | @duration (mas | despues) | mas tiempo
    | (da~ | deja~) [chance | tiempo | margen] [a <who>] hasta
    | recorre~ | da~ &(@duration) | mas (adelante | tarde) | necesita* &(hasta @when)`,
  advance: `adelant* | anticipa~ | @duration antes`,
  setDate: `fecha | plazo | vence* | venza | vencimiento
    | (<must> (estar | quedar | ser) | necesit* | quier*) … (para | antes de) &(@when)
    | <must> (terminar | acabar | hacer) … &(@when)
    | (<change> | cambio | <have> cambiado | <put>) &(… (a | para) [el] @when)
    | (es | son) [ahora] (para &(@when) | &(@when))
    | <must> (estar | quedar | ser) [list* | hech*] &(@when)
    | (cambialo | cambiala) $
    | hay que <backReference> &([para] @when)
    | (empieza* | comienza* | sera | seran) &([a] @when)`,
  move: `mueve~ | mover~ | mueva~ | movemos | pasa~ | pase~ | reprograma~ | traslada~ | lleva~
    | corre~ | prefiere | ^ <thing> [mejor] a &(@when)
    | (mejor | <clitic> hago | hacemos | hare | haremos | queda) &([para] @when)
    | ^ <thing> [para] &(@when ($ | <ratherThan>))
    | prefier* | pasemos | movamos | cambiemos | hagamos | movio | paso &(<thing>)
    | <have> (movido | pasado) &(… a @when)
    | reagend*
    | (va | van | queda | quedan | se hace | se hara) &(@when)`,
  impliedMove: `(@task | @request) … (para | hasta) @when
    | (@task | @request) (ahora se _ | <clitic> (podemos | puedo | vamos a) _) @when`,
};
