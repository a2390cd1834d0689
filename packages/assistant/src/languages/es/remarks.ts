export const terms = {
  hypothesis: `(deberia* | tendria* que | tenia* que | podria* | debi* | debe [de]) haber*
    | ^ [<preamble>]+ (a menos que | a no ser que | en cuanto !(a | puedas) | en caso de
        | imagina~ | supon* | con tal de | aunque)
    | ^ y si
    | ganas de | gustaria tener <participle> !(… @when)`,
  speculation: `ni idea | ni (loca | loco | hablar | de broma) | no (tiene sentido | (vale | merece) la pena)`,
  objection: `(da | daria | seria una) (pena | lastima) | es (tarde | pronto) para
    | (no | nunca) (dije | he dicho | pedi) que`,
  narration: `se [nos | me] (acabo | acabaron | terminaron | <have> acabado) <el> !(tarea*)
    | (habia | habian | estaria* | estaba | estaban) [ya] <participle>
    | (intento | intente | intentaron) <verb> | ya (cree | anadi | agregue | apunte)
    | por poco | (hay | tengo | tenemos) <un> <groupNoun> !(nuevo | nueva | <called>)`,
  vaguePlan: `^ [<preamble>]+ @member (va a | deberia) _ (un | una) !(<domainNoun>) _ $`,
  smallTalk: `^ [<preamble> | @member]+ [muchas | mil] (gracias | perdon) por
    | <gotInTouch> para (dar las | saludar | agradecer | felicitar~ | quejarse)
    | menos mal que | me alegro | la ultima vez | algun dia
    | <un> (buen | gran) (<groupNoun> | trabajo)
    | (<groupNoun> | trabajo) (estupendo | genial | fantastico | maravilloso | horrible)
    | ^ [<preamble>]+ (necesito | quiero) (un trabajo nuevo | (otro | un nuevo) trabajo) $
    | @member que (no se preocupe | feliz | felicidades | enhorabuena | se mejore | lo siento
        | (es | eres) (un | una | el mejor | la mejor) !(<workNoun> | urgencia | emergencia))
    | me recuerdas a !(@when)`,
};

/** Signs that a sentence, or a segment of it, is not a command. */
export const cues = {
  unmarkedQuestion: `(o (no | que | todavia no | aun no) | cierto | a que si) $
    | (ya | <have> | esta | estan) … !(@member | @when | que) _ no $
    | ^ [<preamble> | @member]+ [tu] [ya] [<clitic>]+ ((has | habeis) <participle>
        | !(viste &(que) | desiste | existe) (*aste | *iste | *asteis | *isteis))
    | alguien [ya] [<clitic>]+ (ha <participle> | *o &(<the>))
    | (<participle> | ^ [ya] *o) [ya] alguien
    | ^ [<preamble>]+ (ha | han) <participle> [ya] @member
    | ^ [<preamble>]+ (esta | estan) [ya] (<participle> | list*) [ya] (<el> | lo de)
    | ^ [<preamble>]+ (trabaja | libra | viene | termino | acabo) [ya] @member
    | ^ [<preamble>]+ (acaso | seguro que | que tan)
    | ^ [<preamble>]+ ya !(no | lo) *o @member <el>
    | ^ [<preamble>]+ [ya] (tienes | teneis) [ya] (<participle> | list*)
    | ^ [<preamble>]+ se (ha | han) <participle> ya
    | @member (pregunto | preguntaba | ha preguntado) si
    | (sabemos | sabe | sabeis | saben) [alguien] si`,
  remarkSentence: `(no se | no estoy segur* | es broma | ya veremos) $
    | <vaguePlan>`,
  remark: `<hypothesis> | <speculation> | <objection> | <narration> | <smallTalk>`,
  privateLife: `(su | sus | mi | mis) (hij* | mujer | marido | madre | padre* | familia | novi*)
    | tomar (algo | <un> (cafe | cerveza | copa | descanso))
    | (de | unas) vacaciones $
    | cualquier cosa $`,
  dependentVerb: `cancelar | anular | eliminar | borrar | aplazar | posponer | retrasar | atrasar
    | reasignar | renombrar | rechazar | adelantar`,
  directiveLead: `<preamble> | <must> | <wants> | <who> | <workNoun> [de] | para | decid* | prefier*
    | toca | puedo | posible | falta | favor de | queremos | necesitamos | (voy | va) a | @when
    | (tener | tenido | tuv*) que | conviene | convendria | (acaba* | acuerdate | hora) de
    | bien | bueno | necesario | solicito | pido | busco`,
  description: `<thing> (empieza | empiezan | comienza | comienzan | termina | terminan)
        (en | con | por)
    | <thing> (lleva | llevan | dura | duran | tarda | tardan) @duration
    | <thing> (cubre | cubren | cuesta | cuestan | parecia*)
    | @request (empezo | ha empezado) a`,
  pastTime: `ayer | anoche | anteayer | (@when | semana | mes) (pasado | pasada) | hace @duration`,
  weakModal: `deberia* | puede* | podria*`,
  communication: `(habl* | ensen* | comente | comento) [<thing>]`,
  absence: `<is> (libre | fuera | ocupad* | ausente) !(… <commandVerb>)
    | (en | de | tiene) [<un>] (junta | reunion | descanso | vacaciones | cita) | llama~ a @member`,
  otherObject: `(un | una) !(rato | poco)`,
  embeddedCommand: `&(*lo | *la | *los | *las | *le) <commandVerb> | asi que`,
  workAnchor: `@task | @request | @when | @repeat | (<done> | <started>) [[<el> | a] _]
    | cancel* [<el> _]
    | @member _ &(que <thing>)`,
  memberAnchor: `[_ de] @member | @group | @when`,
  neutralWord: `aqui | alli | jefe | jefa | chicos | chicas | recien | dijo | dicen | anoche
    | apenas | *rlo | *rla | *rlos | *rlas
    | acepto | aceptado | ofrecio | apoya | ayuda | consegui | logre | internet | mala | malo
    | ofrecido | durante`,
};
