- id: knob-thorn
  commonName: Knob Thorn
  scientificName: Senegalia nigrescens
  afrikaansName: Knoppiesdoring
  otherNames: [Knob-thorn Acacia, Knobthorn]
  scientificSynonyms: [Acacia nigrescens]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, white, yellow, brown, grey]
  habitats: [woodland, grassland, riverine, mopane, camp, thicket]
  similarSpecies: [black-monkey-thorn, delagoa-thorn, monkey-thorn]
  feeding: >-
    Giraffe feed heavily on the leaves and, in spring, the flowers. Elephants strip the bark, and
    kudu browse the lower branches.
  behaviour: >-
    Slow-growing and deciduous. Reddish buds open into cream spikes between August and November,
    covering the crown before or with the new leaves.
  habitat: >-
    Almost throughout the park, growing tallest on clay plains and beside rivers.
  conservation: >-
    Bark-stripping by elephants lets in borers and fire, killing many big trees in which
    white-backed vultures nest.
  fieldNotes: >-
    An upright tree with thorn-tipped woody knobs on the trunk and branches, clearest on young
    specimens. The rounded leaflets are thumbnail-sized, much larger than those of black monkey
    thorn or any other local acacia. With marula it dominates the plains from Lower Sabie to Satara.

- id: black-monkey-thorn
  commonName: Black Monkey Thorn
  scientificName: Senegalia burkei
  afrikaansName: Swartapiesdoring
  otherNames: [Black Monkey Acacia]
  scientificSynonyms: [Acacia burkei]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, white, black, brown]
  habitats: [woodland, riverine]
  similarSpecies: [knob-thorn, monkey-thorn, delagoa-thorn]
  feeding: >-
    Giraffe, kudu and elephant browse the foliage, while vervet monkeys and bushbabies take gum from
    wounds in the bark.
  behaviour: >-
    White flower spikes appear among the new leaves from October to January. The flat, pointed pods
    darken to reddish black.
  habitat: >-
    Sandy bushveld and the banks of seasonal streams, mostly on granite.
  conservation: >-
    Confined to south-eastern Africa but not threatened; outside reserves its heavy wood is cut for
    fence posts.
  fieldNotes: >-
    A dark-trunked tree with a spreading crown and pairs of blackish hooked thorns. It can carry a
    few knobs, but its leaflets are smaller, hairier and more numerous than a knob thorn's, and it
    flowers in leaf. Look along drainage lines in the south-west.

- id: monkey-thorn
  commonName: Monkey Thorn
  scientificName: Senegalia galpinii
  afrikaansName: Apiesdoring
  otherNames: [Monkey Acacia]
  scientificSynonyms: [Acacia galpinii]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  colours: [green, yellow, brown]
  habitats: [riverine, camp]
  similarSpecies: [black-monkey-thorn, knob-thorn, ana-tree]
  feeding: >-
    Monkeys shelter in the crown and eat the pods and seeds. The honey-scented blossom draws bees
    and wasps.
  behaviour: >-
    Fast-growing and long-lived. Maroon buds open to creamy yellow spikes in September and October,
    often on bare branches.
  habitat: >-
    Deep soil near rivers, chiefly in the bushveld west of the park.
  conservation: >-
    Widely planted in streets and parks, and now familiar well beyond its natural range.
  fieldNotes: >-
    A very tall, wide-crowned acacia with paired hooks and yellowish, flaking bark when young. Fine,
    feathery leaflets and large purplish-brown pods separate it from black monkey thorn. It is not a
    typical Kruger tree, so rule out that species and knob thorn first.

- id: blue-thorn
  commonName: Blue Thorn
  scientificName: Senegalia erubescens
  afrikaansName: Blouhaak
  otherNames: [Blue-thorn Acacia, Yellow-bark Acacia]
  scientificSynonyms: [Acacia erubescens]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  colours: [green, grey, white, yellow]
  habitats: [woodland, thicket, mopane, rocky]
  similarSpecies: [three-hook-thorn, flaky-thorn]
  feeding: >-
    Kudu, impala and giraffe pick leaves from between the hooks; elephants break off whole branches.
  behaviour: >-
    One of the earliest acacias to bloom, with short, pink-flushed white spikes from August to
    October, ahead of its leaves.
  habitat: >-
    Dry, stony or sandy bushveld and the edges of small watercourses.
  conservation: >-
    Under no threat, and apt to thicken into impenetrable scrub on overgrazed land.
  fieldNotes: >-
    A low, often many-stemmed tree with yellowish-grey bark that peels in papery flakes. Its sharp
    hooks, often with a bluish cast, come in pairs, whereas three-hook thorn carries them in threes.
    Search the drier granite country in the west at the end of winter.

- id: delagoa-thorn
  commonName: Delagoa Thorn
  scientificName: Senegalia welwitschii
  afrikaansName: Delagoadoring
  otherNames: [Delagoa Acacia]
  scientificSynonyms: [Acacia welwitschii, Acacia delagoensis]
  category: plant
  family: Fabaceae
  sizeClass: l
  colours: [green, white, grey]
  habitats: [thicket, woodland]
  similarSpecies: [knob-thorn, black-monkey-thorn]
  feeding: >-
    Giraffe and elephant work the canopy, and impala gather underneath for fallen leaves and pods.
  behaviour: >-
    Deciduous, with spikes of white flowers in midsummer, followed by narrow, flat pods that blacken
    as they dry.
  habitat: >-
    Brackish soil formed from shale, in a narrow belt between the granite and the basalt.
  conservation: >-
    Kruger holds much of South Africa's Delagoa thorn veld, a vegetation type of very limited
    extent.
  fieldNotes: >-
    A spreading, untidy tree with pale twigs and small paired hooks. The hairless leaflets are
    smaller than a knob thorn's, and the trunk lacks knobs. It forms shady stands over short grass
    in the south and centre, notably west of the road between Tshokwane and Satara.

- id: flame-thorn
  commonName: Flame Thorn
  scientificName: Senegalia ataxacantha
  afrikaansName: Vlamdoring
  otherNames: [Flame Acacia, Flame-pod Acacia]
  scientificSynonyms: [Acacia ataxacantha]
  category: plant
  family: Fabaceae
  sizeClass: m
  colours: [green, red, white, yellow]
  habitats: [thicket, riverine, rocky]
  similarSpecies: [river-climbing-thorn]
  feeding: >-
    Antelope nibble the young shoots, emperor butterfly caterpillars feed on the leaves, and birds
    hunt insects in the tangle.
  behaviour: >-
    Scrambles over its neighbours on long, arching stems. Cream spikes in summer give way to
    wine-red pods in autumn.
  habitat: >-
    Rocky slopes, ravines and stream banks where the rainfall is higher.
  conservation: >-
    Secure across much of Africa, and quick to resprout after fire or cutting.
  fieldNotes: >-
    Bunches of bright red pods are the flames of the name. Its prickles are scattered along the stem
    instead of paired; river climbing thorn shares this but has ball-shaped flowers. It is easiest
    to spot in autumn, around Punda Maria and in the south-western hills.

- id: river-climbing-thorn
  commonName: River Climbing Thorn
  scientificName: Senegalia schweinfurthii
  afrikaansName: Rivierrankdoring
  otherNames: [River Climbing Acacia]
  scientificSynonyms: [Acacia schweinfurthii]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, white, yellow]
  habitats: [riverine, thicket]
  similarSpecies: [flame-thorn, woolly-caper-bush]
  feeding: >-
    Bushbuck, nyala and kudu browse the soft foliage and lie up in the cover beneath it.
  behaviour: >-
    Hauls itself into the canopy on backward-pointing prickles. Sprays of creamy flower balls open
    in summer, followed by flat, leathery pods.
  habitat: >-
    Silty river banks and the margins of riverine forest.
  conservation: >-
    Recovers quickly after floods, and its barbed tangles shield tree seedlings from browsers.
  fieldNotes: >-
    A climber that drapes other trees in curtains of large, very finely divided leaves. Tiny hooks
    run in rows along the stems. Round flower heads and brown pods distinguish it from flame thorn.
    It is plentiful beside the Sabie and Luvuvhu rivers.

- id: three-hook-thorn
  commonName: Three-hook Thorn
  scientificName: Senegalia senegal
  afrikaansName: Driehaakdoring
  otherNames: [Three-hook Acacia, Gum Arabic Tree]
  scientificSynonyms: [Acacia senegal]
  category: plant
  family: Fabaceae
  sizeClass: m
  colours: [green, grey, white, yellow]
  habitats: [woodland, thicket, mopane, rocky]
  similarSpecies: [blue-thorn, flaky-thorn]
  feeding: >-
    Giraffe and impala take the small grey-green leaves, and lesser bushbabies lick up the clear
    gum.
  behaviour: >-
    Bears white spikes in early summer, or on bare twigs from June to September in the slender form.
    Flat, papery pods follow.
  habitat: >-
    Hot, dry flats and stony slopes, often on brackish or lime-rich soil.
  conservation: >-
    Highly tolerant of drought, with a secure range that stretches through the Sahel to India.
  fieldNotes: >-
    Count the thorns: they come in threes, the middle one curving the opposite way to the outer
    pair. Blue thorn has only two. One form is a squat, flat-topped bush; another, seen mainly in
    the north, is slender with whippy branches and peeling yellowish bark.
