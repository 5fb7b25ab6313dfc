- id: african-honey-bee
  commonName: African Honey Bee
  scientificName: Apis mellifera
  afrikaansName: Heuningby
  otherNames: [Honeybee, Western honey bee]
  scientificSynonyms: [Apis mellifera scutellata]
  category: insect
  family: Apidae
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, yellow, black, orange]
  habitats: [woodland, riverine, camp, water, mopane, grassland]
  activity: day
  similarSpecies: [carpenter-bee]
  warning: >-
    Defends its nest in large numbers, and mass stings or an allergic reaction can kill. Keep away
    from nests and swarms; if attacked, cover your face and run to a closed vehicle or building,
    never into water. Get emergency medical help at once after many stings, or for faintness,
    difficult breathing or a swollen face or throat.
  feeding: >-
    Collects nectar and pollen from trees and herbs, relying on aloes and knob thorns at the end of
    winter.
  behaviour: >-
    Colonies of many thousands direct one another to flowers by dancing, and abandon the nest
    readily when food fails.
  habitat: >-
    Nests in hollow trees, including baobabs, and in rock cavities.
  conservation: >-
    Most African colonies are still wild, and have withstood introduced mites better than European
    bees.
  fieldNotes: >-
    Small and furry, with an amber and black banded abdomen; carpenter bees are much bulkier, and
    look-alike hoverflies have only two wings. Flowering trees hum with them in spring, and they
    visit taps and open cans at picnic sites.

- id: carpenter-bee
  commonName: Carpenter Bee
  scientificName: Xylocopa caffra
  afrikaansName: Houtkapperby
  otherNames: [Double-banded carpenter bee]
  category: insect
  family: Apidae
  sizeClass: s
  colours: [black, yellow, white, green]
  habitats: [woodland, camp, riverine, thicket]
  activity: day
  similarSpecies: [african-honey-bee]
  feeding: >-
    Visits large blooms, especially of the pea family, and shakes pollen loose by buzzing against
    the flower.
  behaviour: >-
    Each female chews a tunnel in dead wood and divides it into cells with sawdust walls. Males
    patrol flowering bushes and cannot sting.
  habitat: >-
    Woodland with dry branches, and untreated roof poles.
  conservation: >-
    An important native pollinator that needs dead timber left standing.
  fieldNotes: >-
    Often mistaken for a bumblebee, which does not occur here. Females are black with two yellow or
    white bands, and males are covered in greenish-yellow fur. Follow the deep drone around camp
    shrubs and wooden shelters on warm days.

- id: matabele-ant
  commonName: Matabele Ant
  scientificName: Megaponera analis
  otherNames: [Hissing ant]
  scientificSynonyms: [Pachycondyla analis, Megaponera foetens]
  category: insect
  family: Formicidae
  sizeClass: s
  otherSizeClass: xs
  colours: [black]
  habitats: [woodland, grassland, mopane, riverine, camp]
  activity: day
  similarSpecies: [pugnacious-ant, velvet-ant]
  feeding: >-
    Eats only termites. A scout leads the column to a feeding site, where large workers break in and
    small ones drag out the prey.
  behaviour: >-
    Raiders carry injured nestmates home and treat their wounds with antimicrobial secretions. A
    disturbed column hisses audibly.
  habitat: >-
    Savanna rich in termites, nesting underground.
  conservation: >-
    Widespread south of the Sahara wherever its prey is left undisturbed.
  fieldNotes: >-
    Large black ants, up to 2 cm long, marching several abreast in a compact column of hundreds,
    unlike the scattered rush of pugnacious ants. Raids cross roads in the early morning and late
    afternoon. Step over them carefully, because the sting is very painful.

- id: pugnacious-ant
  commonName: Pugnacious Ant
  scientificName: Anoplolepis custodiens
  afrikaansName: Malmier
  otherNames: [Common pugnacious ant]
  category: insect
  family: Formicidae
  sizeClass: xs
  colours: [brown, red, orange, tan]
  habitats: [grassland, woodland, camp, mopane]
  activity: day
  similarSpecies: [matabele-ant, harvester-termite]
  feeding: >-
    Milks honeydew from aphids and scale insects, and overwhelms any small animal that it can pin
    down.
  behaviour: >-
    Workers pour from the nest at the slightest vibration and race about in frantic zigzags. They
    have no sting, but bite and spray formic acid.
  habitat: >-
    Sun-baked open ground, with nest holes that lack a mound.
  conservation: >-
    Flourishes on trampled soil, and becomes a pest in orchards by guarding sap-sucking insects.
  fieldNotes: >-
    Reddish brown and long-legged, in a range of sizes, with a silky, chequered sheen on the
    abdomen. Matabele ants are bigger and black. Usually discovered by standing still in sandals at
    a picnic site on a warm day.

- id: velvet-ant
  commonName: Velvet Ant
  scientificName: Dolichomutilla sycorax
  afrikaansName: Fluweelmier
  otherNames: [Mutillid wasp]
  category: insect
  family: Mutillidae
  sizeClass: s
  otherSizeClass: xs
  colours: [black, red, white, brown]
  habitats: [woodland, grassland, mopane, camp]
  activity: day
  similarSpecies: [matabele-ant, oogpister-beetle]
  feeding: >-
    The larva consumes the young of mud-nesting wasps inside their sealed cells. Adults take sweet
    fluids.
  behaviour: >-
    Really a solitary wasp, whose wingless female hurries about looking for nests to break into. She
    is heavily armoured and squeaks when trapped.
  habitat: >-
    Bare ground, rocks and walls where other wasps build.
  conservation: >-
    Little studied, and never numerous because it depends on its hosts.
  fieldNotes: >-
    Bristly and ant-shaped, with a black head, a maroon thorax and a black abdomen marked with white
    spots. True ants lack the spots and are seldom alone. Seen on camp paths on hot days; the sting
    is excruciating, so never pick one up.

- id: fungus-growing-termite
  commonName: Fungus-growing Termite
  scientificName: Macrotermes natalensis
  otherNames: [White ant, Flying ant, Large fungus-growing termite]
  scientificSynonyms: [Termes natalensis]
  category: insect
  family: Termitidae
  sizeClass: xs
  otherSizeClass: s
  colours: [white, tan, brown, red, orange, black]
  habitats: [woodland, grassland, mopane, camp, riverine]
  activity: both
  similarSpecies: [harvester-termite]
  feeding: >-
    Workers gather dead wood, grass and dung to feed a fungus, grown on underground combs, which the
    colony then eats.
  behaviour: >-
    One enormous queen lays thousands of eggs a day. Passages in the mound ventilate the nest and
    its gardens.
  habitat: >-
    Well-drained savanna, especially on granite soils.
  conservation: >-
    A keystone of the park: its mounds concentrate nutrients, support large trees and house many
    other animals.
  fieldNotes: >-
    Known by its hard clay mounds, often taller than a person. Workers are pale and blind and
    soldiers have big red-brown heads; unlike harvester termites they forage under cover. Winged
    adults swarm around lights on evenings after the first heavy rains.

- id: harvester-termite
  commonName: Harvester Termite
  scientificName: Hodotermes mossambicus
  afrikaansName: Grasdraertermiet
  otherNames: [Northern harvester termite]
  category: insect
  family: Hodotermitidae
  sizeClass: xs
  colours: [brown, tan, black, white, red]
  habitats: [grassland, woodland, mopane, camp]
  activity: both
  similarSpecies: [fungus-growing-termite, pugnacious-ant]
  feeding: >-
    Snips dry grass into short lengths and hauls them down holes to storage chambers.
  behaviour: >-
    Unusually for termites, the workers have eyes and dark skins and labour in the open. The nests
    lie metres deep, marked only by small heaps of loose soil.
  habitat: >-
    Dry grassland and sparse savanna.
  conservation: >-
    Poisoned on farms as a competitor of livestock, but vital food for many birds and small
    carnivores.
  fieldNotes: >-
    Ant-like but thick-waisted, with a dark brown head and a banded body, typically carrying a straw
    longer than itself. It builds no tall mound. Watch bare patches on sunny winter days; in summer
    it works mostly at night.
