- id: helmeted-guineafowl
  commonName: Helmeted Guineafowl
  scientificName: Numida meleagris
  afrikaansName: Gewone Tarentaal
  otherNames: [Guinea Fowl, Crowned Guineafowl]
  category: bird
  family: Numididae
  iucn: LC
  gbifTaxonKey: 2473341
  sizeClass: l
  colours: [grey, black, white, blue, red]
  habitats: [grassland, woodland, mopane, riverine, camp, water, thicket]
  activity: day
  similarSpecies: [southern-crested-guineafowl]
  feeding: >-
    Scratches up seeds and bulbs, switches to insects in summer and rakes through elephant dung for
    both.
  behaviour: >-
    Flocks file down to drink, run rather than fly, and rattle loudly at predators. They sleep in
    trees and split into pairs for the rains.
  habitat: >-
    Open savanna within walking distance of water.
  conservation: >-
    Abundant, although crossing with domestic strains affects wild flocks near towns.
  fieldNotes: >-
    Charcoal grey and finely dotted with white, with a bare blue and red head under a bony casque.
    The crested species has a feathery topknot instead. Common everywhere, with the biggest flocks
    at waterholes late in the dry season.

- id: southern-crested-guineafowl
  commonName: Southern Crested Guineafowl
  scientificName: Guttera edouardi
  afrikaansName: Kuifkoptarentaal
  otherNames: [Crested Guineafowl]
  scientificSynonyms: [Guttera pucherani, Guttera pucherani edouardi]
  category: bird
  family: Numididae
  iucn: LC
  sizeClass: l
  colours: [black, blue, white, grey]
  habitats: [thicket, riverine, woodland, camp]
  activity: day
  similarSpecies: [helmeted-guineafowl]
  feeding: >-
    Rakes leaf litter for fruit, seeds, snails and millipedes, and follows monkeys for what they
    drop.
  behaviour: >-
    Small flocks keep in touch with soft clucks in the undergrowth, stepping on to tracks early in
    the morning.
  habitat: >-
    Dense thickets, sandveld bush and riverine forest.
  conservation: >-
    Cannot cross much open country, so clearing leaves its populations isolated.
  fieldNotes: >-
    Black with tiny pale blue spots, a mop of curly feathers, red eyes and an ivory bill. It has no
    bony helmet. Resident in the far north, where Punda Maria camp, the Mahonie Loop and Pafuri are
    the places to look.

- id: crested-francolin
  commonName: Crested Francolin
  scientificName: Ortygornis sephaena
  afrikaansName: Bospatrys
  scientificSynonyms: [Dendroperdix sephaena, Francolinus sephaena, Peliperdix sephaena]
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, tan, white]
  habitats: [woodland, thicket, riverine, mopane, camp, grassland, rocky]
  activity: day
  similarSpecies: [coqui-francolin, natal-spurfowl, shelleys-francolin]
  feeding: >-
    Digs for corms and picks up seeds, berries and insects, often pulling apart dung in the road.
  behaviour: >-
    Walks with its tail cocked like a bantam. Pairs shout a rattling duet at daybreak, so closely
    timed that it sounds like one bird.
  habitat: >-
    Woodland with thickets and fairly sparse grass.
  conservation: >-
    Does well where bush has thickened, including on overgrazed ranches.
  fieldNotes: >-
    Has a broad white eyebrow under a dark cap, a freckled neck, a black bill and red legs. Natal
    Spurfowl lacks the eyebrow and has an orange bill. A familiar sight on gravel road verges
    throughout the park.

- id: coqui-francolin
  commonName: Coqui Francolin
  scientificName: Campocolinus coqui
  afrikaansName: Swempie
  scientificSynonyms: [Peliperdix coqui, Francolinus coqui]
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: m
  colours: [tan, brown, orange, black, white]
  habitats: [woodland, grassland]
  activity: day
  similarSpecies: [shelleys-francolin, crested-francolin]
  feeding: >-
    Pecks grass seeds, shoots, ants and beetles from the surface, digging less than its relatives.
  behaviour: >-
    Crosses roads in a slow, hunched creep and squats if alarmed. The repeated two-note call,
    ko-kwee, gives it its name.
  habitat: >-
    Open woodland with good grass cover on sandy soil.
  conservation: >-
    Vanishes where heavy grazing or frequent burning strips the grass.
  fieldNotes: >-
    The smallest francolin. Males have a plain mustard head above a closely barred body; females
    have a pinkish breast without the chestnut blotches of Shelley's. An uncommon resident of long
    grass, and much more often heard than seen.

- id: shelleys-francolin
  commonName: Shelley's Francolin
  scientificName: Scleroptila shelleyi
  afrikaansName: Laeveldpatrys
  scientificSynonyms: [Francolinus shelleyi]
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: m
  colours: [brown, tan, white]
  habitats: [grassland, woodland, rocky]
  activity: day
  similarSpecies: [coqui-francolin, crested-francolin]
  feeding: >-
    Excavates bulbs and roots with its strong, curved bill, leaving small conical pits, and adds
    insects in summer.
  behaviour: >-
    Coveys sit tight until almost trodden on. The musical dawn call is usually rendered as "I'll
    drink yer beer".
  habitat: >-
    Tall grass in open woodland, often on stony slopes.
  conservation: >-
    Patchily distributed and sensitive to poor grassland management, it fares best in reserves.
  fieldNotes: >-
    A white throat is framed in black, above chestnut-blotched flanks and a belly barred black and
    white. Crested Francolin has red legs rather than yellowish ones. Rare; listen at sunrise around
    Pretoriuskop and in the grassland north of Lower Sabie.

- id: natal-spurfowl
  commonName: Natal Spurfowl
  scientificName: Pternistis natalensis
  afrikaansName: Natalse Fisant
  otherNames: [Natal Francolin]
  scientificSynonyms: [Francolinus natalensis]
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, orange, white, red, grey]
  habitats: [riverine, thicket, woodland, rocky, camp, mopane, grassland]
  activity: day
  similarSpecies: [swainsons-spurfowl, crested-francolin]
  feeding: >-
    Forages for bulbs, seeds, fallen fruit and termites, and sifts the droppings of large
    herbivores.
  behaviour: >-
    Family parties burst into harsh, screeching calls at dawn and dusk, or when a predator passes.
    They roost in dense trees. The hen hides her eggs in a scrape under tangled cover and incubates
    them alone.
  habitat: >-
    Riverine bush, thickets and wooded rocky slopes.
  conservation: >-
    Restricted to south-eastern Africa, but common wherever undergrowth survives along streams.
  fieldNotes: >-
    Brown above and finely scaled black and white below, with an orange-red bill and legs. Unlike
    Swainson's Spurfowl, it has a fully feathered face. Abundant along the rivers all year, and tame
    in several camps.

- id: swainsons-spurfowl
  commonName: Swainson's Spurfowl
  scientificName: Pternistis swainsonii
  afrikaansName: Bosveldfisant
  otherNames: [Swainson's Francolin]
  scientificSynonyms: [Francolinus swainsonii]
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, red, black]
  habitats: [grassland, woodland, mopane, thicket, riverine, water]
  activity: day
  similarSpecies: [natal-spurfowl]
  feeding: >-
    Eats seeds, roots and green shoots, along with grasshoppers and beetles, and drinks morning and
    evening.
  behaviour: >-
    The cock mounts a termite mound or stump to deliver a rasping crow that fades towards the end.
  habitat: >-
    Tall grass in open savanna, generally near water.
  conservation: >-
    Has expanded with maize farming, which supplies spilt grain through the winter.
  fieldNotes: >-
    Dark brown, with bare red skin round the eyes and on the throat. Blackish legs distinguish it
    from the park's other francolins and spurfowl. Common on the grassy eastern plains and in
    mopane, calling most in summer.

- id: harlequin-quail
  commonName: Harlequin Quail
  scientificName: Coturnix delegorguei
  afrikaansName: Bontkwartel
  category: bird
  family: Phasianidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, black, white, orange]
  habitats: [grassland]
  activity: day
  similarSpecies: [common-buttonquail]
  feeding: >-
    Gathers grass seeds, caterpillars, termites and tiny snails beneath the cover of tall grass.
  behaviour: >-
    Arrives overnight in great numbers after good rain, breeds quickly and vanishes again. Males
    repeat a sharp, whipping call.
  habitat: >-
    Rank grassland on heavy, damp soils.
  conservation: >-
    Netted for food in East Africa, but able to multiply rapidly in wet seasons.
  fieldNotes: >-
    The male has a black and white face, a black breast and chestnut flanks. Females are plain
    brown, without the pale eyes of a buttonquail. Look along road edges on the basalt plains from
    December to April in rainy years.

- id: common-buttonquail
  commonName: Common Buttonquail
  scientificName: Turnix sylvaticus
  afrikaansName: Bosveldkwarteltjie
  otherNames: [Kurrichane Buttonquail, Small Buttonquail]
  scientificSynonyms: [Turnix sylvatica]
  category: bird
  family: Turnicidae
  iucn: LC
  gbifTaxonKey: 2475001
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, tan, orange]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [harlequin-quail]
  feeding: >-
    Takes small seeds and ants, pivoting as it scratches so that it leaves circular marks in the
    soil.
  behaviour: >-
    The female advertises with a low, droning hoot and leaves incubation to the male. In the open it
    rocks back and forth like a chameleon.
  habitat: >-
    Savanna with tufted grass and bare gaps.
  conservation: >-
    Widespread in Africa and Asia, but now considered extinct in Europe.
  fieldNotes: >-
    Minute and apparently tailless, with pale eyes, an orange breast and dark spots on the sides.
    Pale wing panels separate it from quail when flushed. Most often seen creeping across gravel
    roads in late summer.

- id: double-banded-sandgrouse
  commonName: Double-banded Sandgrouse
  scientificName: Pterocles bicinctus
  afrikaansName: Dubbelbandsandpatrys
  category: bird
  family: Pteroclidae
  iucn: LC
  sizeClass: m
  colours: [brown, tan, black, white, yellow]
  habitats: [mopane, woodland, grassland, water]
  activity: both
  similarSpecies: [coqui-francolin]
  feeding: >-
    Lives on hard, dry seeds, especially those of legumes, picked from bare ground.
  behaviour: >-
    Pairs rest in shade by day, then fly to water after sunset, where they gather with bubbling
    whistles. Much of their feeding is done at twilight and after dark.
  habitat: >-
    Mopane and open woodland with short grass and gravelly soil.
  conservation: >-
    Boreholes and dams have opened up dry country that it could not otherwise use.
  fieldNotes: >-
    Shaped like a short-legged pigeon, unlike any francolin. The male has a black and white forehead
    and two thin chest bands; the female is finely barred. A fairly common resident that frequently
    crouches on gravel roads, especially in mopane.
