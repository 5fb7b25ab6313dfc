- id: mopane
  commonName: Mopane
  scientificName: Colophospermum mopane
  afrikaansName: Mopanie
  otherNames: [Mopani, Butterfly Tree, Turpentine Tree]
  scientificSynonyms: [Hardwickia mopane]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, orange, yellow, brown, grey]
  habitats: [mopane, woodland, thicket, riverine, camp, grassland]
  similarSpecies: [small-copalwood, camels-foot]
  feeding: >-
    A staple for elephants. Mopane worms, the caterpillars of an emperor moth, strip whole stands in
    summer.
  behaviour: >-
    Leaflets fold together in the heat and turn gold and russet in winter. Small greenish summer
    flowers produce flat, kidney-shaped pods.
  habitat: >-
    Hot, low country: a shrub on basalt clay, a tall tree on deep river soils.
  conservation: >-
    The park's most abundant tree, resprouting readily after fire and elephant damage.
  fieldNotes: >-
    Each leaf is a pair of wings, like a butterfly, and smells of turpentine. The rare small
    copalwood of the northern sandveld has similar leaves. Mopane dominates the land north of the
    Olifants River, with tall woodland near Punda Maria.

- id: small-copalwood
  commonName: Small Copalwood
  scientificName: Guibourtia conjugata
  afrikaansName: Kleinkopalhout
  otherNames: [Small False Mopane]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey]
  habitats: [woodland, thicket]
  similarSpecies: [mopane]
  feeding: >-
    This guide has no reliable record of which animals browse it or visit its flowers.
  behaviour: >-
    A deciduous tree, with sprays of small, starry cream flowers in summer. Each flat, leathery pod
    holds one seed.
  habitat: >-
    Deep sand in hot, dry woodland and thicket.
  conservation: >-
    Barely enters South Africa, so the national population depends largely on Kruger.
  fieldNotes: >-
    Easily passed off as mopane, because its leaves also have two leaflets. Soil is a useful first
    clue, since mopane favours poorly drained ground. It is confined to the sandveld of the far
    north, including the country around Punda Maria.

- id: camels-foot
  commonName: Camel's Foot
  scientificName: Piliostigma thonningii
  afrikaansName: Kameelspoor
  otherNames: [Monkey Bread]
  scientificSynonyms: [Bauhinia thonningii]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: l
  colours: [green, brown, white]
  habitats: [woodland, riverine, grassland]
  similarSpecies: [pride-of-de-kaap, mopane]
  feeding: >-
    Elephants, kudu and other antelope chew the heavy pods as well as the foliage.
  behaviour: >-
    Crinkled white or pinkish flowers open in midsummer, with the sexes usually on separate trees.
    The pods drop without splitting.
  habitat: >-
    Wooded grassland and stream valleys in the wetter parts.
  conservation: >-
    Uncommon here at the southern end of a range that covers most of tropical Africa.
  fieldNotes: >-
    The leathery, hand-sized leaf has two lobes, like a camel's footprint, with raised rusty veins
    beneath. Pride-of-De Kaap has smaller, softer leaves, and mopane's are divided right to the
    base. Look for its big, woody brown pods around Pretoriuskop in winter.

- id: pride-of-de-kaap
  commonName: Pride-of-De Kaap
  scientificName: Bauhinia galpinii
  afrikaansName: Vlam-van-die-vlakte
  otherNames: [Red Bauhinia, Pride of the Cape]
  scientificSynonyms: [Bauhinia punctata]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [red, orange, green]
  habitats: [thicket, rocky, riverine, camp]
  similarSpecies: [camels-foot, flame-creeper]
  feeding: >-
    Caterpillars of emperor butterflies eat the leaves, and adult butterflies and sunbirds visit the
    blooms.
  behaviour: >-
    Sprawls or climbs over other bushes, flowering from November and peaking in March and April. Dry
    pods twist open and fling out their seeds.
  habitat: >-
    Bushy hillsides and stream banks in the higher-rainfall corners of the park.
  conservation: >-
    Secure in the wild and grown in warm gardens around the world.
  fieldNotes: >-
    Brick-red flowers with five paddle-shaped petals stand above small, two-lobed leaves. Flame
    creeper is red in spring instead, with brush-like flowers. Named after the De Kaap valley near
    Barberton, it brightens the south-west, Punda Maria and several camp gardens.

- id: pod-mahogany
  commonName: Pod Mahogany
  scientificName: Afzelia quanzensis
  afrikaansName: Peulmahonie
  otherNames: [Lucky Bean Tree, Chamfuta]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, grey, brown, red]
  habitats: [woodland, rocky, camp]
  similarSpecies: [natal-mahogany, weeping-boer-bean, mountain-mahogany]
  warning: >-
    The roots are poisonous and are reported to have killed people. Get emergency help if any root
    is swallowed.
  feeding: >-
    Hornbills take the seeds for their fleshy caps, rodents gnaw those that fall, and elephants eat
    bark and leaves.
  behaviour: >-
    Coppery new foliage appears in spring, followed by scented green flowers that each have a single
    red petal.
  habitat: >-
    Deep sand and well-drained rocky ridges.
  conservation: >-
    A protected tree in South Africa, heavily logged for timber elsewhere in its range.
  fieldNotes: >-
    A wide-spreading shade tree with glossy, wavy leaflets and pale bark that flakes in round
    patches. Thick woody pods hold black seeds capped with scarlet; Natal mahogany has round
    capsules instead. The Mahonie Loop at Punda Maria is the place to see it.

- id: weeping-boer-bean
  commonName: Weeping Boer-bean
  scientificName: Schotia brachypetala
  afrikaansName: Huilboerboon
  otherNames: [Tree Fuchsia, African Walnut, Weeping Schotia]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, red, brown, grey]
  habitats: [riverine, woodland, camp]
  similarSpecies: [pod-mahogany, common-coral-tree]
  feeding: >-
    Sunbirds, starlings, parrots, monkeys and baboons crowd in for the nectar, and antelope browse
    the lower leaves.
  behaviour: >-
    May drop its foliage briefly before flowering between August and November, producing so much
    nectar that it drips, or weeps.
  habitat: >-
    River banks and large termite mounds throughout the bushveld.
  conservation: >-
    Not threatened, and an important food source at the very end of the dry season.
  fieldNotes: >-
    A dense, round-headed tree with bunches of deep crimson, waxy flowers bursting from the older
    wood. Coral tree blooms are a brighter scarlet and held at the twig tips. In spring, follow the
    noise of feeding birds along the Sabie River roads.

- id: weeping-wattle
  commonName: Weeping Wattle
  scientificName: Peltophorum africanum
  afrikaansName: Huilboom
  otherNames: [African Wattle, African Weeping Wattle]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, yellow, brown, grey]
  habitats: [woodland, grassland, camp, thicket]
  similarSpecies: [bushveld-false-thorn, sjambok-pod, wild-seringa]
  feeding: >-
    Elephant, giraffe and kudu browse it lightly. Sap-sucking spittlebugs drip fluid from the
    branches in early summer, making it weep.
  behaviour: >-
    Showy sprays of crinkled yellow flowers appear from November to February, followed by hanging
    clusters of flat pods.
  habitat: >-
    Well-drained, sandy bushveld, particularly over granite.
  conservation: >-
    A common native, not to be confused with the invasive Australian wattles.
  fieldNotes: >-
    Its feathery leaves suggest an acacia, but they are large and soft, and the rusty-haired twigs
    are thornless. False-thorns differ in having white, fluffy flowers. The trunk usually forks low
    down. It is a familiar roadside tree in the south-west.

- id: sjambok-pod
  commonName: Sjambok Pod
  scientificName: Cassia abbreviata
  afrikaansName: Sambokpeul
  otherNames: [Long-tail Cassia]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [yellow, green, brown]
  habitats: [woodland, mopane, camp]
  similarSpecies: [monkey-pod, weeping-wattle, sausage-tree]
  feeding: >-
    Giraffe, kudu and elephant browse the leaves, and brown-headed parrots and hornbills pick out
    seeds.
  behaviour: >-
    Sweet-scented yellow flowers smother the tree between August and October, just ahead of the
    leaves. Pods take almost a year to ripen.
  habitat: >-
    Dry, open woodland, often rooted in a termite mound.
  conservation: >-
    Naturally scattered; many trees outside reserves are damaged by bark stripping.
  fieldNotes: >-
    Cylindrical brown pods as long as an arm dangle like whips from a small, dark-barked tree with
    drooping leaves. Monkey pod is shrubbier, with shorter, flatter pods. It occurs throughout the
    park and shines out of the grey bush in early spring.

- id: monkey-pod
  commonName: Monkey Pod
  scientificName: Senna petersiana
  afrikaansName: Apiespeul
  otherNames: [Eared Senna, Dwarf Cassia]
  scientificSynonyms: [Cassia petersiana]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, yellow, brown]
  habitats: [woodland, thicket, riverine]
  similarSpecies: [sjambok-pod, weeping-wattle]
  feeding: >-
    Monkeys and birds feed on the ripe pods, and carpenter bees shake pollen from the flowers.
  behaviour: >-
    Blooms late, carrying large, loose sprays of yellow from about February into autumn, when few
    other shrubs are in flower.
  habitat: >-
    Sandy soil along streams, bush margins and road edges.
  conservation: >-
    An indigenous pioneer, sometimes mistaken for the invasive American sennas that the park clears.
  fieldNotes: >-
    A lax shrub with dark, glossy, tapering leaflets and ear-shaped flaps at the base of young
    leaves. Its flattened pods are much shorter than a sjambok pod's. Look in the south-west near
    Pretoriuskop and in the sandveld at Punda Maria.

- id: wild-seringa
  commonName: Wild Seringa
  scientificName: Burkea africana
  afrikaansName: Wildesering
  otherNames: [Red Syringa, Wild Syringa, Burkea]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, red, orange, yellow]
  habitats: [woodland, rocky]
  similarSpecies: [weeping-wattle, white-seringa, large-leaved-false-thorn]
  warning: >-
    The bark is poisonous. Do not let children chew it.
  feeding: >-
    Emperor moth caterpillars sometimes strip it bare, but most antelope avoid the tannin-rich
    leaves. The bark is poisonous.
  behaviour: >-
    Strings of small cream flowers hang from the branch ends in spring. In autumn the foliage turns
    yellow and red.
  habitat: >-
    Deep, acid, infertile sand, commonly alongside silver cluster-leaf.
  conservation: >-
    Hard to raise in nurseries, which makes wild stands difficult to replace.
  fieldNotes: >-
    A flat-topped tree whose stubby twigs end in rusty-red velvet, a good mark in any season. The
    blue-green, oval leaflets are arranged alternately on twice-divided leaves; white seringa's
    leaves are divided only once. In Kruger it belongs mainly to the Punda Maria sandveld.
