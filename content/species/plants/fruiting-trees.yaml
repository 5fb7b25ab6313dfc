- id: buffalo-thorn
  commonName: Buffalo Thorn
  scientificName: Ziziphus mucronata
  afrikaansName: Blinkblaar-wag-'n-bietjie
  otherNames: [Wait-a-bit Tree, Wag-'n-bietjie]
  category: plant
  family: Rhamnaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, brown, red, grey, yellow]
  habitats: [woodland, riverine, thicket, grassland, camp, mopane]
  similarSpecies: [bird-plum, white-stinkwood]
  feeding: >-
    Giraffe, kudu and impala browse it eagerly, and the berries feed birds, warthogs and monkeys
    through winter.
  behaviour: >-
    Small, nectar-rich, yellow-green flowers in summer become round, russet fruits that outlast the
    leaves.
  habitat: >-
    Almost any habitat, especially river terraces and termite mounds.
  conservation: >-
    Common, and respected in Zulu custom, in which a branch carries home the spirit of the dead.
  fieldNotes: >-
    Zigzag twigs bear thorns in pairs, one straight and one hooked. The very shiny leaves have three
    veins from the base, quite unlike an acacia's feathery foliage. It grows throughout the park,
    glittering in the sun in summer.

- id: bird-plum
  commonName: Bird Plum
  scientificName: Berchemia discolor
  afrikaansName: Bruinivoor
  otherNames: [Brown Ivory]
  scientificSynonyms: [Phyllogeiton discolor]
  category: plant
  family: Rhamnaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, brown]
  habitats: [riverine, woodland, mopane]
  similarSpecies: [red-ivory, jackalberry]
  feeding: >-
    Green pigeons, hornbills, baboons and monkeys compete for the fruit, and elephants browse the
    branches.
  behaviour: >-
    Inconspicuous greenish flowers in early summer are followed by date-shaped yellow fruits from
    January onwards. The leaves yellow and fall in the dry months.
  habitat: >-
    Dry, low woodland, on river banks and termite mounds.
  conservation: >-
    Often spared when fields are cleared, and not threatened.
  fieldNotes: >-
    A round-crowned tree with rough, dark, blocky bark. Its glossy leaves are paler below, with bold
    herringbone veins running right to the edge; red ivory has smaller leaves and red fruit. Most
    frequent in the north, particularly towards Pafuri.

- id: red-ivory
  commonName: Red Ivory
  scientificName: Berchemia zeyheri
  afrikaansName: Rooi-ivoor
  otherNames: [Pink Ivory]
  scientificSynonyms: [Phyllogeiton zeyheri, Rhamnus zeyheri]
  category: plant
  family: Rhamnaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, red, brown]
  habitats: [woodland, rocky, riverine]
  similarSpecies: [bird-plum, buffalo-thorn]
  feeding: >-
    Barbets, bulbuls and baboons eat the fruit, while bushbuck, kudu and giraffe take the leaves.
  behaviour: >-
    Small, greenish, starry flowers open in spring. The oval fruits ripen yellow to brownish red
    from January to April.
  habitat: >-
    Stony slopes, drainage lines and bush clumps.
  conservation: >-
    Its pink heartwood is prized by wood turners, and it has been a protected tree since 2022.
  fieldNotes: >-
    Delicate, blue-green leaves grow in opposite pairs on reddish stalks, with neat parallel veins
    raised underneath. It is a smaller, finer tree than bird plum, and lacks buffalo thorn's spines.
    Search along streams and on hillsides in the south.

- id: black-monkey-orange
  commonName: Black Monkey Orange
  scientificName: Strychnos madagascariensis
  afrikaansName: Swartklapper
  otherNames: [Spineless Monkey Orange]
  scientificSynonyms: [Strychnos innocua subsp. dysophylla]
  category: plant
  family: Loganiaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey, orange, yellow]
  habitats: [woodland, rocky, thicket]
  similarSpecies: [green-monkey-orange]
  warning: >-
    The seeds are poisonous; the tree is a close relative of the source of strychnine. Keep the
    fruit away from children.
  feeding: >-
    Baboons and elephants smash the hard shells for the pulp; kudu and impala eat the leaves.
  behaviour: >-
    Small greenish flowers follow the first rains. The fruit takes most of a year to turn from
    blue-green to yellow or dull orange. It often hangs on after the leaves have dropped.
  habitat: >-
    Sandy woodland and rocky rises.
  conservation: >-
    Coppices freely after fire or breakage, and can form thickets.
  fieldNotes: >-
    A many-stemmed, pale grey tree hung with fruits like cricket balls. Rounded, leathery leaves
    cluster on knobbly side shoots that may look spiny, but it has no true thorns, unlike green
    monkey orange. Common between Skukuza and Pretoriuskop.

- id: green-monkey-orange
  commonName: Green Monkey Orange
  scientificName: Strychnos spinosa
  afrikaansName: Groenklapper
  otherNames: [Spiny Monkey Orange]
  category: plant
  family: Loganiaceae
  sizeClass: m
  colours: [green, yellow, grey]
  habitats: [woodland, riverine]
  similarSpecies: [black-monkey-orange]
  warning: >-
    The seeds and unripe fruit are poisonous. Keep the fruit away from children.
  feeding: >-
    Monkeys, baboons, bushpigs and eland eat the fallen fruit, and duiker and kudu browse the
    foliage.
  behaviour: >-
    Heads of greenish-white flowers tip the twigs in spring and summer. The heavy fruits slowly
    ripen from glossy green to yellow.
  habitat: >-
    Open bush on sand, and along river fringes.
  conservation: >-
    Widespread in Africa, relying on large mammals to carry its seeds.
  fieldNotes: >-
    Paired, slightly curved woody spines and grapefruit-sized fruit distinguish it from black monkey
    orange. The shiny leaves have three to five veins curving from the base. It is the scarcer of
    the two, seen mostly near Pretoriuskop and Punda Maria.

- id: large-sourplum
  commonName: Large Sourplum
  scientificName: Ximenia caffra
  afrikaansName: Grootsuurpruim
  otherNames: [Natal Sourplum]
  scientificSynonyms: [Ximenia afra]
  category: plant
  family: Olacaceae
  iucn: LC
  sizeClass: m
  colours: [green, red, orange]
  habitats: [woodland, rocky, grassland]
  similarSpecies: [blue-sourplum]
  feeding: >-
    Barbets, bulbuls and starlings peck the fruit, and several small butterflies breed on the
    leaves.
  behaviour: >-
    Tufts of creamy green flowers open in spring, with fruit by midsummer. Its roots can tap those
    of neighbouring plants.
  habitat: >-
    Open woodland and stony slopes.
  conservation: >-
    Thinly but widely spread, with no sign of decline.
  fieldNotes: >-
    A sparse, spiny little tree with dark green, leathery leaves, often rusty-haired when young. The
    plum-sized fruit is glossy scarlet with pale specks; blue sourplum has greyer leaves and
    smaller, yellower fruit. Easiest to notice in the south-west in December and January.

- id: blue-sourplum
  commonName: Blue Sourplum
  scientificName: Ximenia americana
  afrikaansName: Blousuurpruim
  otherNames: [Small Sourplum, Tallow Wood]
  category: plant
  family: Olacaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, blue, orange, yellow]
  habitats: [woodland, thicket, mopane]
  similarSpecies: [large-sourplum]
  warning: >-
    The leaves can release cyanide and are poisonous if swallowed. Treat the seed kernels as
    poisonous too.
  feeding: >-
    Giraffe, impala and kudu browse between the spines, and baboons and birds take the fruit.
  behaviour: >-
    Partly parasitic on other plants' roots. Small greenish-white flowers, bearded inside, produce
    yellow-orange fruit in summer. Each fruit holds a single oily stone.
  habitat: >-
    Hot, low thornveld and brackish flats.
  conservation: >-
    Found throughout the tropics, and very tolerant of drought.
  fieldNotes: >-
    A twiggy, spiny bush whose hairless, blue-grey leaves fold upwards along the midrib. Large
    sourplum is a darker green with red fruit. Its colour makes it easy to pick out in dry scrub
    near rivers, in both the south and the mopane country.

- id: jacket-plum
  commonName: Jacket Plum
  scientificName: Pappea capensis
  afrikaansName: Doppruim
  otherNames: [Indaba Tree, Bushveld Cherry]
  category: plant
  family: Sapindaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, red, grey]
  habitats: [woodland, rocky, thicket]
  similarSpecies: [shepherds-tree, lowveld-milkberry]
  feeding: >-
    Giraffe, kudu and impala keep it pruned, and starlings, mousebirds and monkeys eat the fruit.
  behaviour: >-
    Slow-growing, with greenish flower spikes in summer. Each furry green capsule splits its jacket
    to expose shiny red flesh.
  habitat: >-
    Rocky ground, termite mounds and the margins of brackish flats.
  conservation: >-
    Long-lived and drought-resistant, with a secure range from the Karoo to East Africa.
  fieldNotes: >-
    A sturdy, pale-barked tree with stiff, wavy, oblong leaves crowded at the twig ends. Young
    growth has sharply toothed leaves, which shepherd's tree never shows. It is fairly common in the
    south, including the country around Skukuza.

- id: mobola-plum
  commonName: Mobola Plum
  scientificName: Parinari curatellifolia
  afrikaansName: Grysappel
  otherNames: [Hissing Tree, Cork Tree]
  category: plant
  family: Chrysobalanaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, yellow, brown]
  habitats: [woodland, grassland]
  similarSpecies: [live-long, jackalberry]
  feeding: >-
    Fruit bats, baboons, elephants and antelope eat the fruit, mostly once it has fallen.
  behaviour: >-
    Evergreen, with sweet-scented, whitish flower sprays from midwinter into spring. The scaly,
    yellow-brown fruits take many months to mature.
  habitat: >-
    Deep, acid sand where the water table is high.
  conservation: >-
    Restricted in Kruger, but abundant in the woodlands of south-central Africa.
  fieldNotes: >-
    A mushroom-shaped crown stands on a rough, corky trunk. The oblong leaves are dark above and
    pale-felted below, with closely spaced, ruler-straight side veins that jackalberry lacks. Look
    between Numbi Gate and Pretoriuskop, where it stays green all winter.

- id: lowveld-milkberry
  commonName: Lowveld Milkberry
  scientificName: Manilkara mochisia
  afrikaansName: Laeveldmelkbessie
  otherNames: [Milk Berry]
  category: plant
  family: Sapotaceae
  sizeClass: l
  colours: [green, grey]
  habitats: [woodland, thicket, riverine, mopane]
  similarSpecies: [red-milkwood, jacket-plum]
  feeding: >-
    Parrots, hornbills, monkeys and baboons eat the yellow fruit, and elephants browse the twigs.
  behaviour: >-
    Grows slowly, bearing clusters of small, greenish-yellow flowers in early summer and fruit soon
    afterwards. Leaves sprout from stubby, scarred side shoots.
  habitat: >-
    Termite mounds and brackish flats near rivers.
  conservation: >-
    Never numerous, and slow to replace itself when old trees are lost.
  fieldNotes: >-
    Small, firm leaves with notched tips form tight rosettes along crooked, often drooping branches.
    The bark is dark and rough, and the sap milky. Red milkwood has larger, evenly spaced leaves.
    Look on bare flats beside the Sabie and Shingwedzi rivers.

- id: wild-medlar
  commonName: Wild Medlar
  scientificName: Vangueria infausta
  afrikaansName: Wildemispel
  otherNames: [Velvet Wild Medlar]
  category: plant
  family: Rubiaceae
  iucn: LC
  sizeClass: m
  colours: [green, brown, tan]
  habitats: [rocky, woodland]
  similarSpecies: [tassel-berry, velvet-bushwillow]
  feeding: >-
    Bushbabies, squirrels, monkeys and bushpigs eat the fruit, and antelope browse the leaves.
  behaviour: >-
    Small, greenish-white flowers open in spring. The round fruits ripen light brown in late summer,
    each with a ring-shaped scar. The branches are bare for much of winter.
  habitat: >-
    Koppies and sandy, open woodland.
  conservation: >-
    Seldom cut, since tradition in many areas holds its wood to be unlucky.
  fieldNotes: >-
    A small, stubby tree with large, soft, furry leaves in opposite pairs, often curled backwards
    and pimpled with galls. Velvet bushwillow has smaller leaves and winged fruit. Check the bases
    of granite outcrops in the south-west.

- id: bushveld-gardenia
  commonName: Bushveld Gardenia
  scientificName: Gardenia volkensii
  afrikaansName: Bosveldkatjiepiering
  otherNames: [Transvaal Gardenia, Savanna Gardenia]
  scientificSynonyms: [Gardenia spatulifolia]
  category: plant
  family: Rubiaceae
  iucn: LC
  sizeClass: m
  colours: [green, white, yellow, grey]
  habitats: [woodland, thicket, mopane, camp]
  similarSpecies: [african-mangosteen, shepherds-tree]
  feeding: >-
    Giraffe, kudu and impala clip the leaves, and elephants and large antelope eat the fibrous
    fruit.
  behaviour: >-
    Big, fragrant flowers open white at night for hawkmoths, then age to yellow within days, from
    about August to December.
  habitat: >-
    Open woodland and brackish flats on many soils.
  conservation: >-
    Not threatened, and survives a lifetime of hard browsing.
  fieldNotes: >-
    A stiff, compact little tree with smooth, pale bark and twigs branching in threes. Spoon-shaped
    leaves and ribbed, grey, egg-sized fruits separate it from shepherd's tree. Single specimens are
    dotted throughout the park, most obvious after the first spring rain.

- id: torchwood
  commonName: Torchwood
  scientificName: Balanites maughamii
  afrikaansName: Groendoring
  otherNames: [Green Thorn, Y-thorned Torchwood]
  category: plant
  family: Zygophyllaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, grey, yellow, brown]
  habitats: [woodland, riverine, thicket]
  similarSpecies: [nyala-tree, jackalberry]
  feeding: >-
    Elephants shake down and swallow the date-like fruit; baboons, warthogs and antelope take the
    leftovers.
  behaviour: >-
    Small, greenish flowers appear in spring. The kernels are so oily that they burn with a bright
    flame.
  habitat: >-
    Sandy woodland, often near rivers and pans.
  conservation: >-
    A nationally protected tree whose seeds germinate better after passing through an elephant.
  fieldNotes: >-
    The tall, pale trunk is deeply fluted, like a bundle of pillars. Green zigzag twigs carry forked
    thorns and leaves of just two rounded leaflets, ruling out nyala tree. It is scattered through
    the south, including the Skukuza area, and near Punda Maria.
