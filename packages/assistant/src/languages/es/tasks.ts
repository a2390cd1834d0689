export const terms = {
  thing: `[<el> | lo de | mi] [<workLabel>] [<el>] (@task | @request)`,
  setAs: `[y] [(ponla | marcala | hazla | ponle) [como] | [que] (es | sea) | como | con | de | en
        | a]`,
  needs: `requier* | quiero | ver | ^ | necesit* | pid* | pedir | exig* | exij* | con | lleve
    | lleva | anade~ | <put> | activa~ | hace falta
    | (<must> | que) [<clitic>] (mand* | envi* | sub* | hacer | haga* | saque* | sacar | adjunt*
        | llevar)`,
  proof: `(prueba | comprobacion | verificacion) (fotografica | (con | de | por) <photoNoun>)
    | <photoNoun> [(de | como) (prueba | comprobacion | comprobante | verificacion)]`,
  takesOn: `se (encarg* | ocup* | qued*)
    | [<clitic>] (hace | haga* | hara | lleva | lleve | va a hacer)
    | [<clitic>] (va a | puede) (hacer~ | encargar~ | ocupar~)`,
};

export const cues = {
  verb: `!(carla | carlo | bar | mar | lugar | taller | alquiler | mujer | ayer | cualquier
        | hogar | par | pilar | javier | oscar | cesar | omar | ester | esther | aguilar | ferrer
        | soler | salazar | escobar) (*ar | *er | *ir | *arle | *arla | *arlo | *arse | *erle
        | *irle)`,
  taskNoun: `tarea | pendiente`,
  surelyTask: `tarea*`,
  someTask: `tarea`,
  workNoun: `tarea*`,
  workLabel: `(tarea | trabajo | tema | lo | <requestNoun>) [de | llamada] [<el>]`,

  newTask: `(<create> | nueva | otra) [una] [nueva] tarea [nueva | recurrente | rapida]
    | tarea nueva
    | (<create> | dale | asigna~ | manda~) [a <who>] (<un> | 2 | 3 | estas) [nueva | nuevo]
        (tarea* | trabajo | pendiente) [nueva | nuevo | recurrente]
    | nuevo trabajo
    | ^ [<preamble>]+ [una] tarea &(para <who>)
    | <ontoList>`,
  ontoList: `(a | en) (la lista de (tareas | pendientes) | las tareas) | como [una] [nueva] tarea`,
  listing: `<create>`,
  severalTasks: `(2 | 3 | estas) tareas`,
  nextTitle: `y <verb>`,
  reminder: `(recuerdame | recordarme | recordame | me (recuerdas | recuerdes) | acuerdame
        | avisame &(de | para | que)) !(quien | cual | donde | como)
    | que no se me olvide | no me dejes olvidar
    | (<create> | nuevo) [un] recordatorio
    | ^ recordatorio
    | (a | en) mi lista de (tareas | pendientes)
    | (apuntame | anotame | agendame) &(<verb> | que)`,
  recipient: `(a | para) <who> | ponme | asigname | apuntame`,
  leadingAssignee: `[y] (para | a | asignada a) <who> | [que] <who> <must> | @member &(<verb>)`,
  statedAssignee: `[y] ((asigna~ | asignada | dasela | daselo | encargasel*
        | se la (das | asignas)) a <who> | que [<clitic>] (haga* | encargue* | ocupe*) <who>
        | responsable <who> | (lo | la) (hace | hara) <who> | se encarga <who> | es para <who>
        | asignamela)`,
  trailingAssignee: `para <who> | @member`,
  delegation: `(di~ | decir~ | dices | digas | pide~ | pedir~ | pidas | encarga~ | recuerda~
        | recordar~ | manda~ | avisa~) a <who> ([de] que [<must>] | &(<verb>))
    | @member [[y] @member]+ ((tiene | tienen | tendra) que | debe | deben)
    | a <who> (le | les) toca &(<verb>)
    | (asigna~ | dale | ponle) a <who> la tarea de &(<verb>)
    | pon a <who> a &(<verb>)`,
  duty: `[<who> | alguien] [tambien] <must>
    | (necesito | necesitamos | hace falta | toca)
    | que (<who> | alguien) | (puede | podria) <who> | <who> (puede* | podria* | va a)
    | ^ [<preamble>]+ (@member | apunta | anota)
    | <who> que`,
  beforeFiniteVerb: `<who> [de] que | que (<who> | alguien) | ^ @member | <wants> que [<clitic>]`,
  notWork: `trabaj* | venir | venga | estar | ser | quedarse | se quede
    | (entrar | entre | salir | salga | empezar | empiece | terminar | termine | acabar | acabe
        | librar) ($ | @duration | @when | en | y | antes | mas | de [el] [grupo] @group)
    | (cambi* | cubr* | hacer | haga | rechaz*) … turno*
    | me cubra | saber | escuchar | oir | hacer (la <dayPart> | @when) | pasar a | formar parte
    | dejar (de | [el] [<groupNoun>] [de] @group)
    | hacerlo | hacerla`,
  handling: `hacer | haga* | encargarse | se encargue* | ocuparse | se ocupe* | termin* | acab*
    | empezar | empiece*`,
  assigning: `asigna~ | encarga~`,
  modal: `(puede | podria) @member`,
  complaint: `<el> (!(<statement>) _)+ &(<statement>)`,
  needing: `<is> (sin | por) | hay que`,
  needsDoing: `<el> (!(<statement>) _)+ (<is> (sin | por) | hay que) <verb>`,
  beforeWork: `<taskNoun> [de | es] | (para | a) <who> [a] | <must> | <assigning>`,
  doing: `<who> (tiene | coge) &(<thing>)`,
  instead: `en (vez | lugar) de | en su lugar`,

  highPriority: `(<change> | <put> | sube~) la prioridad [(de | a) <thing>] (a | en)
        (alta | urgente | maxima)
    | (sube~ | aumenta~) la prioridad | prioriza~
    | <setAs> [muy | super] (prioridad [es] (alta | maxima | urgente) | (alta | maxima) prioridad
        | urgente* | importante | prioritari* | urge* | corre [mucha] prisa | cuanto antes
        | lo antes posible)`,
  lowPriority: `la prioridad [(de | a) <thing>] (a | en) baja
    | baja~ la prioridad
    | <setAs> (prioridad [es] baja | (baja | poca) prioridad | [ya] no [es | son] [tan | muy]
        (urgente* | importante* | prioritari*) | sin prisa* | [que] no (corre* | hay) prisa
        | no urge | poco urgente)`,
  normalPriority: `[baja~ | sube~] la prioridad [(de | a) <thing>] (a | en) (normal | media)
    | <setAs> prioridad [es] (normal | media)`,
  setPriority: `prioridad | (<put> | marca~ | haz~) … urgente`,
  photoNoun: `foto | fotos | fotografia*`,
  proofWord: `prueba | requier* | obligatori* | con`,
  photoSubject: `de | a | para`,
  photo: `[y] [que] <needs> [una | la] <proof> [obligatori* | requerida]
        [a el (terminar | acabar | final) | cuando (termine* | acabe*)]
    | [y] [la] <proof> [es | sea] (obligatori* | requerida | necesaria)
    | foto de prueba | y foto $`,
  noPhoto: `[y | pero | que] [ya] (sin [necesidad de]
        | no (<needs> | es necesaria | hace falta (mandar | enviar | hacer))
        | (quita~ | desactiva~) &(la <proof> | el requisito | lo de)) [el requisito de | lo de]
        [la | una] <proof> [obligatoria]
    | <proof> (no es (necesaria | obligatoria) | opcional)`,
  points: `puntos [de <thing>] a #
    | [y] [que] [vale | valga | con | de | por | dale | ponle] [un (bonus | extra | bono) de] #
        (punto | puntos) [extra* | de (bonus | bonificacion | premio | recompensa)]
    | sin puntos`,
  repeating: `[y] [[haz] [que] se repit* | repetir* | repite~ | repitiendo* | hazla | que sea
        | de] @repeat`,
  noRepeat: `[que] [ya] no se repit* | dej* de repetir* | sin repeti* | quita~ la repeticion`,
  adjective: `diaria | diario | semanal | mensual`,

  taskOwner: `de @member | mi | ^ @member`,
  renaming: `renombra~ | titulo | nombre | descripcion`,
  newTitle: `(renombra~ | titulo | nombre) … @task …
        (a | por | como | (y | que) (ponle | pon | sea | diga) | ponle)
    | @task … ((se llame | se llama | llamarse | llamala) [ahora] | (renombra~ | titulo | nombre)
        (a | por | como))
    | <change> <thing> por`,
  handover: `(asign* | reasign* | da~ | pasa~ | pase~ | encarga~ | deja~ | <change> | <put>
        | mueve~ | transfiere~ | delega~) … (a | para | en) <who>
    | asigname~ | pasame~ &(!(… @when)) | dame~ | <who> <takesOn> | <takesOn> [mejor] <who>
    | me (encargo | ocupo | quedo) | <clitic> hago yo
    | (es | son | pasa | pasan) [ahora] (para | a | de) <who>
    | le toca* a <who> | responsable … <who> | <clitic> _ yo`,
  unassign: `desasigna~ | sin (asignar | responsable) | quita~ … a @member`,

  cancelled: `(<delete> | olvida~ [de]) <thing>
    | cancel* | anul* | eliminala | borrala | quitala | descartala
    | no (hace falta | hay que | es necesari* | necesitamos) [hacer] <thing>
    | ya no [<clitic>] (hace* falta | quiere* | necesita* | es necesari*)
    | se (ha echado | echa) atras
    | a el final no [<clitic>] (quiere* | necesita* | viene | se hace)`,
  done: `hecho | hecha | hechos | hechas | terminad* | acabad* | completad* | finalizad* | listo
    | listos | listas
    | (esta | como | @task | @request) lista
    | termine | acabe | termino | acabo !(de empezar) | terminaron | terminamos
    | acaba* de (terminar | hacer)
    | (completa~ | termina | finaliza~ | cierra~ | cerrar | tacha~) &(<thing>)
    | cerrad* | entregad* | resuelt* | hice | hizo
    | ya (esta | estan) &($ | <thing> $)`,
  started: `en (curso | marcha | proceso | progreso | ello)
    | voy a (empezar | ponerme con) | empez* | empiez* | empece | comenz* | comienz* | comence
    | inicia* | arranc*
    | <is> [ya | ahora] (con | haciendo | trabajando | liad*)
    | (me | se | nos) ([<have>] puesto | pongo | pone | ponemos | puse) [ya | ahora] (con | a)`,
  unrealised: `(<must> | necesito | quiero | va a | voy a | cuando | si | casi | hasta que
        | antes de | que este* | estara* | medio | a medio) [!(marca~ | y | pero | como | por) _]+`,
  pastForm: `*ado | *ada | *ados | *adas | *ido | *ida | *idos | *idas | *aron | *ieron
    | ya (*e | *o | *i | *amos) | acab* de _
    | (esta | estan) [ya] (*o | *a | *os | *as)`,
  ongoingForm: `*ando | *iendo`,
};
