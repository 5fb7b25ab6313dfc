- id: vurhami
  name: Vurhami Pride
  notes: >-
    A well-known pride of the far south-east, often seen where the H4-2 crosses the Vurhami, a few
    kilometres from Crocodile Bridge. In July 2017 a visitor counted eight or nine, with a big male,
    resting in the riverbed and on the dam wall beside the bridge. In 2018 they still held the
    ground between the gate and the dam.
  source: https://travelswithpaulagilhooley.com/2017/07/09/the-vurhami-pride-in-kruger-national-park/
  updatedAt: 2017-07-09
  anchors:
    - { name: Crocodile Bridge Gate, lat: -25.35848, lon: 31.89259 }
    - { name: H4-2 at the S25, lat: -25.34737, lon: 31.88401 }
    - { name: Vurhami Bridge, lat: -25.33458, lon: 31.87978 }
    - { name: H4-2 at the S28, lat: -25.3326, lon: 31.8799 }

- id: hamiltons
  name: Hamiltons Pride
  notes: >-
    The larger of the two resident prides of the Mluwati concession, usually found around Hamiltons
    Tented Camp, just off the S36. Guides counted 15 lionesses during the drought of 2015 and 2016,
    and as few as seven at other times. Now and then the pride wanders towards Imbali. Males seldom
    hold this ground for more than two or three years.
  source: https://imbali.com/guide-news-imbali-concession/
  updatedAt: 2024-01-01 # the source gives only the year
  anchors:
    - { name: Hamiltons Tented Camp, lat: -24.624, lon: 31.673 }
    - { name: Imbali Safari Lodge, lat: -24.601, lon: 31.63 }

- id: imbali
  name: Imbali Pride
  notes: >-
    Four or five lionesses and their young, never more than ten lions in all. They live between the
    Imbali and Hoyo Hoyo lodges, on private concession roads west of the S36, and range out of the
    park into the northern Sabi Sand. Guides think that they once belonged to the Hamiltons Pride,
    because the two rarely fight.
  source: https://imbali.com/guide-news-imbali-concession/
  updatedAt: 2024-01-01 # the source gives only the year
  anchors:
    - { name: Imbali Safari Lodge, lat: -24.601, lon: 31.63 }
    - { name: Hoyo Hoyo Safari Lodge, lat: -24.6, lon: 31.597 }

- id: shishangaan
  name: Shishangaan Pride
  notes: >-
    Known to guides as the Shish Pride, these lions hold the south of the Singita concession, where
    the N'wanetsi and Sweni rivers enter the Lebombo. Early in 2024 they numbered seven lionesses
    and 14 cubs, and were seen on the H6 near the S41. They can vanish into the hills for weeks: in
    May 2025 guides found them on the ridges near the lodges after more than a month.
  source: https://singita.com/2025/05/singita-kruger-national-park-may-2025/
  updatedAt: 2025-05-01 # the source gives only the month
  # Source of the count and the H6 anchor (an undated new-year post that follows December 2023's):
  # https://wildfact.com/forum/showthread.php?mode=threaded&pid=201032&tid=483
  anchors:
    - { name: Singita Lebombo, lat: -24.452, lon: 31.978 }
    - { name: H6 at the S41, lat: -24.45644, lon: 31.97354 }

- id: mananga
  name: Mananga Pride
  notes: >-
    A big pride that moves between the eastern end of the S100 and the middle of the Singita
    concession. In January 2025 it had ten cubs, and killed two adult buffalo in a week. Gudzani Dam
    was long its favourite ground, but by then the Chava Pride was using the dam too.
  source: https://singita.com/2025/01/singita-kruger-national-park-january2025/
  updatedAt: 2025-01-01 # the source gives only the month
  # Anchor source (November 2024): https://singita.com/2024/11/singita-kruger-national-park-november2024/
  anchors:
    - { name: S100 at the S41, lat: -24.37308, lon: 31.92753 }

- id: boyela
  name: Boyela Pride
  notes: >-
    Researchers followed this pride from 1999 to 2004, so the record is an old one. At the start it
    had four adult males and ten lionesses. It ranged over about 600 square kilometres of the
    northern plains, and was related to all its neighbours. One of its lionesses weighed 182.5 kg,
    the heaviest then recorded in the park.
  source: https://docsbay.net/northern-kruger-lions
  updatedAt: 2004-10-13
  # The first anchor is the source's territory centre. The second is inferred: it lies inside a
  # circle of the source's area (601 km²) around that centre.
  anchors:
    - { name: Plains north-east of Babalala, lat: -22.837, lon: 31.299 }
    - { name: Boyela Waterhole, lat: -22.943, lon: 31.285 }

- id: jock
  name: Jock Pride
  notes: >-
    The pride best known to the guides of the Jock concession, though this record is an old one. It
    had ten cubs in 2014, and the six males among them were still on the concession in December
    2017. By late 2019 four of them held ground of their own around Malelane and Berg-en-Dal.
  source: https://www.bigonwild.co.za/2020/01/16/young-jock-males/
  updatedAt: 2017-12-01 # the month in which the source last has the six males on the concession
  anchors:
    - { name: Jock Safari Lodge, lat: -25.216, lon: 31.564 }
    - { name: Fitzpatrick's Lodge, lat: -25.224, lon: 31.567 }

- id: talamati-breakaway
  name: Talamati Breakaway Pride
  notes: >-
    In September 2021 these lionesses were moving between the waterholes around Hoyo Hoyo, on the
    western edge of the Mluwati concession. That month they brought down a buffalo bull, only to
    lose it to two big male lions.
  source: https://hamiltonstentedcamp.co.za/mluwati-concession-september-2021/
  updatedAt: 2021-09-01 # the source gives only the month
  anchors:
    - { name: Hoyo Hoyo Safari Lodge, lat: -24.6, lon: 31.597 }

- id: mountain
  name: Mountain Pride
  notes: >-
    Once the pride seen most often on the Singita concession. By July 2022 guides believed that it
    had moved almost entirely into Mozambique, probably because the larger Mananga Pride was pushing
    east. The outline shows its former ground.
  source: https://singita.com/2022/07/kruger-national-park-july-2022/
  updatedAt: 2022-07-01 # the source gives only the month
  # Anchor source (November 2013): https://singita.com/wildife-report/singita-kruger-national-park-7/
  anchors:
    - { name: Upper Xhikelengane stream, lat: -24.271, lon: 31.929 }
    - { name: Middle Xhikelengane stream, lat: -24.32, lon: 31.951 }

- id: xhirombe
  name: Xhirombe Pride
  notes: >-
    An offshoot of the Mountain Pride, and in May 2013 the smallest pride of the Singita concession,
    so the record is an old one. It lived in the hills of the south, where its three cubs played on
    the rocks near the lodge.
  source: https://singita.com/wildife-report/singita-kruger-national-park-2/
  updatedAt: 2013-05-01 # the source gives only the month
  anchors:
    - { name: Singita Lebombo, lat: -24.452, lon: 31.978 }
