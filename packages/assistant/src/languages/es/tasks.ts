export const terms = {
  thing: `[<el> | lo de | mi] [<workLabel>] [<el>] (@task | @request)`,
  setAs: `[y] [(ponla | marcala | hazla | ponle) [como] | [que] (es | sea) | como | con | de | en
        | a]`,
  needs: `requier* | quiero | ver
    | (manden | envien | suban | hagan | saquen)
    | ^ | necesit* | pid* | pedir | exig* | exij* | con | lleve~ | lleva~ | anade~ | <put>
    | activa~ | hace falta
    | (<must> | que) [<clitic>] (mandar | mande~ | enviar | envie~ | subir | suba~ | hacer | haga*
        | saque* | sacar | adjunt* | llevar)`,
  proof: `(prueba | comprobacion | verificacion) (fotografica | (con | de | por) <photoNoun>)
    | <photoNoun> [(de | como) (prueba | comprobacion | comprobante | verificacion)]`,
  takesOn: `se (encarg* | ocup* | qued*)
    | [<clitic>] (hace | haga* | hara | lleva | lleve | va a hacer)
    | [<clitic>] (va a | puede) (hacer~ | encargar~ | ocupar~)
    | se (va a | puede | podria) (encargar | ocupar | hacer cargo)
    | se (hace | haga | hara) cargo`,
};

export const cues = {
  verb: `!(carla | carlo | bar | mar | lugar | taller | alquiler | mujer | ayer | cualquier
        | hogar | par | pilar | javier | oscar | cesar | omar | ester | esther | aguilar | ferrer
        | soler | salazar | escobar) (*ar | *er | *ir | *arle | *arla | *arlo | *arse | *erle
        | *irle | *erse | *irse)`,
  gerund: `(*ando | *iendo) &(<the>)`,
  taskNoun: `tarea | pendiente`,
  surelyTask: `tarea*`,
  someTask: `tarea`,
  workNoun: `tarea*`,
  workLabel: `(tarea | trabajo | tema | lo | <requestNoun>) [de | llamada] [<el>]`,

  newTask: `(<create> | nueva | otra) [una] [nueva] tarea [nueva | recurrente | rapida]
    | tarea nueva
    | (<create> | dale | asigna~ | manda~) [a <who>] (<un> | 2 | 3 | estas) [nueva | nuevo]
        (tarea* | trabajo !(para <the> <clientNoun>) | pendiente) [nueva | nuevo | recurrente]
    | nuevo trabajo
    | ^ [<preamble>]+ [una] tarea &(para <who>)
    | <ontoList>
    | <un> [nueva] tarea [nueva] &((a | para) <who> | [de | para] <verb> | llamada)`,
  afterNewTask: `!(<verb> | para | de | a | que | llamada | <who>) _ [!(<verb>) _]+
        &((para | a) <who> (que | [de] <verb>))`,
  ontoList: `(a | en) (la lista [de (tareas | pendientes)] !(de !(@member)) | [las] tareas
        [pendientes] | [los] pendientes) [de @member]
    | como [una] [nueva] tarea`,
  saveAsTask: `&(*lo | *la) <listing> <ontoList>`,
  anyList: `(a | en) la lista`,
  listing: `<create>`,
  severalTasks: `(2 | 3 | estas) tareas`,
  nextTitle: `y <verb>`,
  coordinatedVerb: `(y | e) [luego | despues] (*a | *e | *an | *en) &(<the>)`,
  reminder: `(recuerdame | recordarme | recordame | me (recuerdas | recuerdes) | acuerdame
        | me (puedes | podrias) recordar | hazme (acordar | recordar) | no dejes que (me | se me)
        olvide | avisame &(de !(… <offTopic>) | para | que))
        !(quien | cual | donde | como)
    | que no se me olvide | no me dejes olvidar
    | (<create> | nuevo) [un] recordatorio
    | ^ recordatorio
    | (a | en) mi lista de (tareas | pendientes)
    | (apuntame | anotame | agendame) &(<verb> | que)
    | (tengo que | debo) acordarme`,
  ownRemark: `<must> | tengo | tenemos | hay`,
  recipient: `(a | para) <who>
    | (tareas | lista | pendientes) de @member
    | ponme | asigname | apuntame | anademe | agregame`,
  leadingAssignee: `[y] (para | a [nombre de] | asignada a) <who>
    | [que] <who> <must> | @member &(<verb>) | [para] que <who>`,
  statedAssignee: `[y] ((asigna~ | asignada | dasela | daselo | diselo | pideselo | dejaselo
        | encargasel* | se la (das | asignas)) a <who> | que [<clitic>] (haga* | vaya* | encargue*
        | ocupe*) <who> | responsable <who> | (lo | la) (hace | hara) <who> | se encarga <who>
        | es para <who> | asignamela)`,
  trailingAssignee: `para <who> | @member`,
  delegation: `@member (necesito | quiero | ocupo | hace falta) que !(<who>)
    | @member (tienes que | debes | te toca | encargate de | ocupate de | acuerdate de)
    | a <who> (dile | diles | pidele | pideles | encargale | recuerdale) que
    | (di~ | decir~ | dices | digas | pide~ | pedir~ | pidas | encarga~ | recuerda~ | recordar~
        | manda~ | avisa~) a <who> ([de] que [<must>] | &(<verb>))
    | a <who> (le | les) toca &(<verb>)
    | (asigna~ | dale | ponle) a <who> la tarea de &(<verb>)
    | pon a <who> a &(<verb>) | que no se le olvide a <who> | que <who> no se olvide de
    | que <who> se (encargue | ocupe | acuerde) de &(<verb>)
    | (asigna~ | encarga~) a <who> (para | de) &(<verb>)`,
  duty: `(^ [<preamble>]+ | a | dile | pidele) <who> que !(<must>)
    | (quiero | necesito | necesitamos | hace falta) que se
    | me toca
    | ^ [<preamble>]+ @member (me | nos) &(*as | *es)
    | @member a &(<verb>)
    | [<who> | alguien] [tambien] <must>
    | (necesito | necesitamos | [hace] falta | toca | queda por) !(que)
    | que (<who> | alguien) | (puede | podria) <who> | <who> (puede* | podria* | va a)
    | [a ver] si (alguien | <who>) (puede | pueden)
    | alguien (puede | podria | que)
    | <who> se (encarga | encargan | encargara | (va | van) a (encargar | ocupar) | ocupa
        | ocupan) de
    | se (necesita | tiene que | debe)
    | (estaria | seria) (bien | bueno) que <who>
    | ^ [<preamble>]+ (@member | apunta | anota)
    | a <who> (ponle | asignale | apuntale | encargale | mandale)`,
  beforeFiniteVerb: `<who> [de] que | que (<who> | alguien) | ^ @member | <wants> que [<clitic>]
    | (recuerdame | acuerdame) que
    | (dile | diles | pidele | pideles | encargale | recuerdale) que
    | @member (me | nos)
    | @member (necesito | quiero | ocupo | hace falta) que
    | (quiero | necesito | necesitamos | falta) que se
    | que se`,
  notWork: `trabaj* | venir | venga | estar | ser | quedarse | se quede
    | (entrar | entre | salir | salga | empezar | empiece | terminar | termine | acabar | acabe
        | librar) ($ | @duration | @when | en | y | antes | mas | de [el] [grupo] @group)
    | (cambi* | cubr* | hacer | haga | rechaz*) … turno*
    | me cubra | saber | escuchar | oir | hacer (la <dayPart> | @when) | pasar a | formar parte
    | dejar (de | [el] [<groupNoun>] [de] @group)
    | hacerlo | hacerla
    | (llegar | llegue | faltar | descansar | irse | se vaya) ($ | @duration | tarde)
    | (cubr* | sustitu* | reempla* | suplir) a @member
    | tener | admitir | reconocer | pensar | creer | dormir | comer | esperar | decirte | irme
    | ver $ | hacer $ | haga $ | llamarse | tomarse | cogerse
    | ir [todos] a (cenar | comer | dormir | casa)
    | aprovechar | disfrutar | aceptar | entender | vivir | cuidarse | hablar !(con | a)
    | cambi* (conmigo | con @member)
    | (hacer | hace | haga | hara) de @member
    | me (cambi* | cubr* | sustitu* | haga el turno)
    | (tom* | cog* | coj* | se quede [con]) mi <turno>
    | echa* una mano $`,
  handling: `hacer | haga* | encargarse | se encargue* | ocuparse | se ocupe* | termin* | acab*
    | empezar | empiece*`,
  assigning: `asigna~ | encarga~`,
  modal: `(puede | podria) @member`,
  futureTense: `@member va a`,
  complaint: `<el> (!(<statement>) _)+ &(<statement>)`,
  missingItem: `=(qued* sin | no (queda | quedan | hay)) (!(<preamble> | <commandVerb>) _)+`,
  verbWithQuantifier: `_ mas`,
  verbWithPronoun: `(*rlo | *rla | *rlos | *rlas) !(todo | <the>)`,
  objectBoundary: `para | con | en | y`,
  needing: `<is> (sin | por) | hay que`,
  needsDoing: `<el> (!(<statement>) _)+ (<is> (sin | por) | hay que) !(<backReference>) <verb>`,
  beforeWork: `<taskNoun> [de | es] | (para | a) <who> [a] | <must> | <assigning>`,
  doing: `<who> (tiene | coge) &(<thing>)`,
  instead: `en (vez | lugar) de | en su lugar`,

  highPriority: `(<change> | <put> | sube~) la prioridad [(de | a) <thing>] (a | en)
        (alta | urgente | maxima)
    | (sube~ | subir~ | aumenta~) la prioridad
    | prioriza~
    | <setAs> [muy | super] (prioridad [es] (alta | maxima | urgente) | (alta | maxima) prioridad
        | urgente* | urgentisim* | importante
        | prioritari* | urge* | corre* [mucha] prisa | cuanto antes
        | lo antes posible)
    | (a | en | como) alta $ | es una (emergencia | urgencia)`,
  lowPriority: `la prioridad [(de | a) <thing>] (a | en) baja
    | baja~ la prioridad
    | <setAs> (prioridad [es] baja | (baja | poca) prioridad | [ya] no [es | son] [tan | muy]
        (urgente* | importante* | prioritari*) | sin prisa* | [que] no (corre* | hay | tiene*)
        prisa | no urge | poco urgente)
    | (a | en | como) baja $`,
  normalPriority: `[baja~ | sube~] la prioridad [(de | a) <thing>] (a | en) (normal | media)
    | <setAs> prioridad [es] (normal | media)
    | (a | en | como) (normal | media) $`,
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
    | <change> <thing> por | @task … que (diga | ponga)`,
  handover: `(asign* | reasign* | da~ | pasa~ | pase~ | encarga~ | deja~ | dejo | doy | paso
        | encargo | <change> | <put> | mueve~ | transfiere~ | delega~ | endosa~) …
        (a | para | en) <who>
    | asigname~ | pasame~ &(!(… @when)) | dame~ | <who> <takesOn> | <takesOn> [mejor] <who>
    | me (encargo | ocupo | quedo) | <clitic> hago yo
    | (es | son | pasa | pasan) [ahora] (para | a | [cosa | tarea | responsabilidad] de) <who>
    | le toca* a <who> | responsable … <who> | <clitic> _ yo
    | (lo | la | los | las) [va a] !(de) _ [mejor] @member $
    | que @task @member | que @member @task | para <who> $ | a (nombre | cargo) de <who>
    | en manos de <who> | @member &(@task <instead>) | @member va a &(@task $)`,
  unassign: `desasigna~ | sin (asignar | responsable) | quita~ … a @member`,

  cancelled: `(<delete> | olvida~ [de]) <thing>
    | cancel* | anul* | eliminala | borrala | quitala | descartala
    | no (hace falta | hay que | es necesari* | necesitamos) [hacer] <thing>
    | ya no [<clitic>] (hace* falta | quiere* | necesita* | es necesari*)
    | se (<have> echado | echa | echan | echo | echaron) [para] atras
    | <thing> [ya] no se (hace | hara) $
    | a el final no [<clitic>] (quiere* | necesita* | viene | se hace)
    | no (vamos | voy | se va) a (hacer <thing> | <thing>) !(… @when)
    | se (suspende | cae | descarta) | sobra $ | retira~ &(<thing>) | ha retirado | desiste
    | ya no (va | viene | se hace) $ | ya no le* interesa | (decidio | <have> decidido) no
    | no (sigue | siguen | va a seguir) adelante
    | <have> cambiado de (idea | opinion) $
    | no te (preocupes | molestes) (por | con | en)
    | (quitalo | borralo | eliminalo | descartalo) $
    | no (hagas | hagais | hagan | se haga) &(<thing>)
    | <thing> fuera $ | ^ fuera <thing>`,
  done: `hecho | hecha | hechos | hechas | terminad* | acabad* | completad* | finalizad* | listo
    | listos | listas
    | (esta | como | @task | @request) lista
    | termine | acabe | termino | acabo !(de empezar) | terminaron | terminamos
    | acaba* de (terminar | hacer)
    | (completa~ | termina | finaliza~ | cierra~ | cerrar | tacha~ | palomea~) &(<thing>)
    | (como | por | @request <is> | tarea … <is>) (cerrado | cerrada)
    | entregad* | resuelt* | hice | hizo
    | ya (esta | estan) &($ | <thing> $)
    | ya (quedo | quedaron) !(… @when) | se puede (cerrar | dar por) | realizad* | cumplid*
    | concluid* | solucionad* | entregamos | entregue | finalice | finalizamos | complete
    | hicimos | hicieron | acabamos !(de) | acabaron | atendid* | tachal* | cierral* | completal*
    | finalizal*
    | <is> (completa | completo | completas | completos)
    | (consegui | logre | pude) (terminar | acabar)`,
  started: `en (curso | marcha | proceso | progreso | ello)
    | (voy | va | vamos | van) a (empezar | comenzar | poner* con)
    | empez* | empiez* | empece | comenz* | comienz* | comence | inicia* | arranc*
    | (<is> | anda | ando) [ya | ahora] (con | en lo de | haciendo | trabajando | liad* | metid*)
    | (me | se | nos) ([<have>] puesto | pongo | pone | ponemos | puse | puso) [ya
        | ahora] (con | a)
    | por la mitad | a medias`,
  unrealised: `(<must> | necesito | quiero | va a | voy a | cuando | si | casi | hasta que
        | antes de | que este* | estara* | medio | a medio) [!(marca~ | y | pero | como | por) _]+`,
  pastForm: `*ado | *ada | *ados | *adas | *ido | *ida | *idos | *idas | *aron | *ieron
    | ya [<clitic>]+ (*e | *o | *i | *amos | *imos)
    | acab* de _
    | (esta | estan) [ya] (*o | *a | *os | *as)
    | ^ (*e | *i) | @member *o | *uesto | *uesta | *uestos | *uestas | *uelto | *uelta | *scrito
    | impreso | impresa | *bierto`,
  copula: `<is>`,
  ongoingForm: `*ando | *iendo`,
};
