- id: mopane-emperor-moth
  commonName: Mopane Emperor Moth
  scientificName: Gonimbrasia belina
  afrikaansName: Mopaniewurm
  otherNames: [Mopane worm, Mopani worm, Mopane moth, Masonja]
  scientificSynonyms: [Imbrasia belina]
  category: insect
  family: Saturniidae
  sizeClass: xl
  otherSizeClass: l
  colours: [brown, tan, orange, red, black, yellow, white]
  habitats: [mopane, woodland, camp]
  activity: both
  similarSpecies: [african-moon-moth]
  feeding: >-
    The caterpillars, known as mopane worms, can strip whole stands of mopane and also eat marula.
    Adults have no working mouthparts.
  behaviour: >-
    There are usually two broods each summer. Full-grown larvae climb down to pupate in the soil,
    and the moths live only a few days.
  habitat: >-
    Mopane woodland and nearby bushveld.
  conservation: >-
    A valuable traditional food, over-harvested in parts of its range.
  fieldNotes: >-
    A hand-sized fawn or reddish moth with a big orange eyespot on each hindwing and no tails. The
    spiny caterpillar is speckled black, yellow and red. North of the Olifants, look for larvae by
    day around December and April, and moths at lights.

- id: african-moon-moth
  commonName: African Moon Moth
  scientificName: Argema mimosae
  otherNames: [African luna moth, Lunar moth]
  category: insect
  family: Saturniidae
  sizeClass: xl
  colours: [green, yellow, brown]
  habitats: [woodland, camp, riverine]
  activity: night
  similarSpecies: [mopane-emperor-moth]
  feeding: >-
    Its green caterpillars, ridged with tall bumps, feed on marula, tamboti and corkwood leaves. The
    adult lives entirely on stored fat.
  behaviour: >-
    Males follow a female's scent through the dark with feathery antennae. The twisting tails
    confuse the sonar of hunting bats.
  habitat: >-
    Warm bushveld with marula trees.
  conservation: >-
    No decline is documented. The silvery, perforated cocoons are traditionally made into ankle
    rattles for dancing.
  fieldNotes: >-
    Emerald green, about 12 cm across, with a yellow and reddish eyespot on each wing and very long
    streamers that no other moth here possesses. Check walls near camp lights at dawn from October
    to March.

- id: processionary-bagnest-moth
  commonName: Processionary Bagnest Moth
  scientificName: Anaphe reticulata
  otherNames: [Reticulate bagnet, Processionary caterpillar, Processionary worm]
  category: insect
  family: Notodontidae
  sizeClass: m
  otherSizeClass: l
  colours: [white, brown, tan, grey, black]
  habitats: [woodland, thicket, camp, riverine]
  activity: both
  feeding: >-
    The caterpillars browse together on wild pear and raisin bushes, moving on when the leaves run
    out.
  behaviour: >-
    Hundreds travel nose to tail along a trail of silk and scent. They finally pupate side by side
    within one tough, shared silk bag.
  habitat: >-
    Mixed woodland where the food shrubs grow.
  conservation: >-
    Common in some years and scarce in others; stripped trees soon recover.
  fieldNotes: >-
    The night-flying moth is creamy white with a bold network of brown lines. Far more familiar is
    the file of hairy larvae, easily mistaken for a rope or snake, crossing roads by day in autumn
    and early winter. Their hairs can irritate skin.

- id: sundowner-moth
  commonName: Sundowner Moth
  scientificName: Sphingomorpha chlorea
  otherNames: [Banana hawk]
  category: insect
  family: Erebidae
  sizeClass: l
  otherSizeClass: m
  colours: [brown, tan, grey, black]
  habitats: [camp, woodland]
  activity: night
  feeding: >-
    Adults drink from overripe and fermenting fruit, such as fallen marulas and figs. Caterpillars
    feed on thorn trees and various other woody plants.
  behaviour: >-
    Arrives at dusk, tracking the smell of alcohol to glasses of wine and beer, and often tumbles
    in.
  habitat: >-
    Savanna woodland and camp verandas.
  conservation: >-
    Widespread in Africa and southern Asia, and sometimes a nuisance in orchards.
  fieldNotes: >-
    Stout and dark brown, with bark-patterned forewings and a cream stripe along the top of the
    body. It resembles a hawk moth, but lands to feed instead of hovering. Expect it at your table
    on warm summer evenings in any camp.
