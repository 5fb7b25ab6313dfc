- id: red-grass
  commonName: Red Grass
  scientificName: Themeda triandra
  afrikaansName: Rooigras
  otherNames: [Red Oat Grass, Kangaroo Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [red, brown, green, tan, yellow]
  habitats: [grassland, woodland, mopane]
  similarSpecies: [spear-grass, yellow-thatching-grass]
  feeding: >-
    Buffalo, zebra and wildebeest graze it heavily, above all as fresh growth after a burn.
  behaviour: >-
    A tufted perennial, blue-green in early summer and coppery when mature. Its awns twist with
    changing humidity, drilling seeds into the soil.
  habitat: >-
    Open plains on basalt and gabbro clays.
  conservation: >-
    A sign of healthy veld that thrives on periodic fire but vanishes under constant grazing.
  fieldNotes: >-
    Wedge-shaped clusters of spikelets, with long, dark, bent bristles, nod from thin stalks. Spear
    grass has one narrow spike instead. It gives the plains between Lower Sabie and Satara their
    rusty colour in autumn.

- id: guinea-grass
  commonName: Guinea Grass
  scientificName: Megathyrsus maximus
  afrikaansName: Gewone buffelsgras
  otherNames: [White Buffalo Grass, Panicum]
  scientificSynonyms: [Panicum maximum, Urochloa maxima]
  category: plant
  family: Poaceae
  sizeClass: s
  colours: [green, purple, tan]
  habitats: [woodland, riverine, thicket, grassland, camp]
  similarSpecies: [natal-red-top, curly-leaf]
  feeding: >-
    Probably the park's most valuable grazing, sought by buffalo, zebra, impala and elephant.
    Waxbills and finches eat the seed.
  behaviour: >-
    A leafy perennial that flowers from November to July and stays green longer than grasses in the
    open.
  habitat: >-
    Fertile, shaded soil under trees and along rivers.
  conservation: >-
    Declines under sustained grazing, but rebounds quickly in wet years.
  fieldNotes: >-
    Broad, soft leaves sit below a tall, airy, pyramid-shaped head of tiny, rounded, often purplish
    spikelets. Its lowest branches form a whorl, and it has none of Natal red top's fluff. Look
    beneath almost any thorn tree in summer.

- id: common-finger-grass
  commonName: Common Finger Grass
  scientificName: Digitaria eriantha
  afrikaansName: Gewone vingergras
  otherNames: [Finger Grass, Smuts Finger Grass, Woolly Finger Grass]
  scientificSynonyms: [Digitaria smutsii, Digitaria pentzii]
  category: plant
  family: Poaceae
  sizeClass: s
  colours: [green, tan, brown, grey]
  habitats: [grassland, woodland, mopane, rocky]
  similarSpecies: [couch-grass, feathered-chloris]
  feeding: >-
    Zebra, buffalo, wildebeest and sable graze it, and it stays palatable well into winter.
  behaviour: >-
    Perennial tufts often send out runners that root at the joints. Flowering peaks in the second
    half of summer.
  habitat: >-
    Sandy and stony soils, especially on granite.
  conservation: >-
    Its abundance indicates veld in good condition, and it is widely sown as pasture.
  fieldNotes: >-
    Several long, thin spikes spread like fingers from the top of a bare, waist-high stalk. Couch
    grass has a similar head but is only ankle-high. It is plentiful among the bushwillows of the
    western half of the park.

- id: blue-buffalo-grass
  commonName: Blue Buffalo Grass
  scientificName: Cenchrus ciliaris
  afrikaansName: Bloubuffelsgras
  otherNames: [Foxtail Buffalo Grass, Buffel Grass]
  scientificSynonyms: [Pennisetum ciliare]
  category: plant
  family: Poaceae
  iucn: LC
  sizeClass: s
  colours: [green, purple, tan, blue]
  habitats: [grassland, woodland, mopane]
  similarSpecies: [golden-bristle-grass, nine-awned-grass, cats-tail]
  feeding: >-
    Buffalo and zebra like the young leaves, but neglect the stems once they turn woody.
  behaviour: >-
    Deep roots carry the tufts through drought, and they flower from spring to autumn whenever there
    is rain.
  habitat: >-
    Dry, well-drained, often lime-rich soil, and termite mounds.
  conservation: >-
    A valued native here, though a fire-fuelling invader in Australia and North America.
  fieldNotes: >-
    A bushy, blue-green grass with kinked, branching stems and bristly foxtails that fade from
    purple to straw. Golden bristle grass has straighter, orange spikes. Look along road edges on
    the basalt plains, particularly in the north.

- id: bushveld-signal-grass
  commonName: Bushveld Signal Grass
  scientificName: Urochloa mosambicensis
  afrikaansName: Bosveldbeesgras
  otherNames: [Sabi Grass, Common Signal Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, tan]
  habitats: [grassland, woodland, mopane, riverine, camp]
  similarSpecies: [guinea-grass, common-finger-grass]
  feeding: >-
    Impala, wildebeest, zebra, warthog and hippo crop it into short lawns.
  behaviour: >-
    A spreading perennial that roots where its stems touch soil and greens up within days of rain.
    It flowers from October to May.
  habitat: >-
    Trampled, fertile ground near water, on roadsides and on brackish flats.
  conservation: >-
    Increases under heavy grazing, protecting soil that would otherwise lie bare.
  fieldNotes: >-
    Short, beaded spikes stick out alternately from the stem like old railway signals, instead of
    radiating from the tip as in finger grass. The leaves are broad, hairy and crinkle-edged.
    Abundant around Satara and at most waterholes in summer.

- id: couch-grass
  commonName: Couch Grass
  scientificName: Cynodon dactylon
  afrikaansName: Kweek
  otherNames: [Bermuda Grass, Kweekgras, Quick Grass]
  category: plant
  family: Poaceae
  sizeClass: xs
  colours: [green, tan]
  habitats: [grassland, riverine, water, camp]
  similarSpecies: [common-finger-grass, bushveld-signal-grass]
  feeding: >-
    Hippo, impala, warthog and Egyptian geese keep it closely mown.
  behaviour: >-
    Creeps by runners above and below the ground, and can flower through much of the year. Even a
    small fragment left by a flood can take root.
  habitat: >-
    River banks, dam shores and other moist, well-trodden places.
  conservation: >-
    Withstands intense grazing and is an excellent guard against erosion.
  fieldNotes: >-
    A low, dense mat of short, grey-green leaves, with little stalks that each end in a single whorl
    of about five spikes. Common finger grass is much taller and tufted. It forms the green fringe
    at many dams, and some camp lawns.

- id: golden-bristle-grass
  commonName: Golden Bristle Grass
  scientificName: Setaria sphacelata
  afrikaansName: Gewone mannagras
  otherNames: [Common Bristle Grass, Golden Millet, Golden Timothy]
  category: plant
  family: Poaceae
  sizeClass: s
  colours: [green, yellow, orange, tan]
  habitats: [grassland, woodland, riverine, water]
  similarSpecies: [blue-buffalo-grass, cats-tail]
  feeding: >-
    Buffalo, zebra, waterbuck and reedbuck graze the leaves, and widowbirds and waxbills strip the
    seed.
  behaviour: >-
    A variable, tufted perennial that flowers through summer and tolerates short spells of
    waterlogging. The bristles stay on the stalk after the seeds have fallen.
  habitat: >-
    Damp grassland, vlei edges and open woodland with good rainfall.
  conservation: >-
    Secure, though it thins out where grazing is continuous.
  fieldNotes: >-
    Each straight stem ends in a slim, dense cylinder of golden-orange bristles that glows when
    backlit. The heads of blue buffalo grass and cat's tail are purplish. Look in the tall grassland
    around Pretoriuskop from December to April.

- id: sand-quick
  commonName: Sand Quick
  scientificName: Schmidtia pappophoroides
  afrikaansName: Sandkweek
  otherNames: [Kalahari Sand Quick]
  scientificSynonyms: [Schmidtia bulbosa]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, grey, tan, blue]
  habitats: [woodland, mopane, grassland]
  similarSpecies: [nine-awned-grass, curly-leaf]
  feeding: >-
    Zebra, wildebeest, roan and other grazers value it as sweet forage on poor soil.
  behaviour: >-
    A perennial with a swollen, hairy base, often spreading by short runners. It flowers through the
    rainy months. The heads bleach to straw as they ripen.
  habitat: >-
    Dry, sandy or stony bushveld and mopane veld.
  conservation: >-
    Very drought-resistant, and a sign of sound grazing in arid country.
  fieldNotes: >-
    Knee-high, blue-grey tufts carry rather loose heads of plump spikelets, each tipped with five
    short bristles like a tiny shuttlecock. Nine-awned grass has a tighter, fluffier spike. It is
    widespread in the drier centre and north.

- id: saw-tooth-love-grass
  commonName: Saw-tooth Love Grass
  scientificName: Eragrostis superba
  afrikaansName: Weeluisgras
  otherNames: [Heart-seed Love Grass, Flat-seed Love Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, tan, purple]
  habitats: [grassland, woodland, mopane]
  similarSpecies: [curly-leaf]
  feeding: >-
    Grazers take it readily in spring, less so once the stems harden; rodents and ants gather the
    fallen spikelets.
  behaviour: >-
    A quick-growing perennial that flowers over most of the warm season, shedding its spikelets
    whole.
  habitat: >-
    Sandy or gravelly soil, particularly where it has been disturbed.
  conservation: >-
    Establishes easily, and is sown elsewhere to repair eroded land.
  fieldNotes: >-
    Large, flat, heart-shaped spikelets with serrated edges hang along the stem, ripening from
    purplish green to straw. Curly leaf, a close relative, has very narrow ones. One of the easiest
    grasses to name from a car, it grows on verges throughout.

- id: yellow-thatching-grass
  commonName: Yellow Thatching Grass
  scientificName: Hyperthelia dissoluta
  afrikaansName: Geeltamboekiegras
  otherNames: [Yellow Thatch Grass, Tambookie Grass]
  scientificSynonyms: [Hyparrhenia dissoluta]
  category: plant
  family: Poaceae
  sizeClass: m
  otherSizeClass: s
  colours: [yellow, green, tan, brown]
  habitats: [grassland, woodland]
  similarSpecies: [red-grass, spear-grass, lowveld-reed]
  feeding: >-
    Buffalo, zebra and sable graze the new shoots after fire, but mature stems are too woody.
  behaviour: >-
    Robust tufts grow above head height and flower from December to June. The dry canes stand until
    fire or trampling flattens them.
  habitat: >-
    Sandy soils in the high-rainfall sourveld.
  conservation: >-
    Maintained by regular burning, and widely cut for roofing.
  fieldNotes: >-
    Very tall stems are banded yellow and green, with narrow, upright flower clusters bearing long
    awns. Red grass is half the height, with nodding heads. It walls in the roads around
    Pretoriuskop, making game hard to see from February until the winter burns.

- id: spear-grass
  commonName: Spear Grass
  scientificName: Heteropogon contortus
  afrikaansName: Assegaaigras
  otherNames: [Tanglehead, Black Spear Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, brown, tan, red, black]
  habitats: [grassland, woodland, rocky, mopane]
  similarSpecies: [red-grass, yellow-thatching-grass]
  feeding: >-
    Zebra, wildebeest and sable graze it early in the season, before the sharp seeds form.
  behaviour: >-
    A fire-tolerant perennial, flowering from October to March and drying reddish in winter. Damp
    awns untwist, pushing the seed into the ground.
  habitat: >-
    Stony, well-drained slopes and road verges.
  conservation: >-
    Hardy on poor soils, and common in warm regions around the world.
  fieldNotes: >-
    Each stem bears a single narrow spike whose long, dark awns twist together, tangling
    neighbouring heads into knots. Red grass has several drooping clusters. The barbed seeds work
    their way into socks and fur. Obvious along roads park-wide in autumn.
