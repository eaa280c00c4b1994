from traymark.accounts.models import Center, Language
from traymark.alarms.models import Alarm, Metric
from traymark.alarms.schemas import ThresholdLimits
from traymark.core.clock import format_local_time
from traymark.core.mail import MailText

UNITS = {Metric.TEMP_C: "°C", Metric.RH_PCT: "% RH", Metric.DP_PA: "Pa"}
METRIC_NAMES = {
    Language.EN: {
        Metric.TEMP_C: "Temperature",
        Metric.RH_PCT: "Humidity",
        Metric.DP_PA: "Pressure difference",
    },
    Language.ZH: {Metric.TEMP_C: "温度", Metric.RH_PCT: "湿度", Metric.DP_PA: "压差"},
}
THRESHOLD_TEMPLATES = {
    Language.EN: MailText(
        "Alarm in {room}: {metric} {value}",
        "{center}\n\n{metric} in {room} was {value} at {time}. The alarm limit is {limit}.\n\n"
        "Check the room, then acknowledge the alarm in Traymark.",
    ),
    Language.ZH: MailText(
        "{room}报警：{metric} {value}",
        "{center}\n\n{time}，{room}的{metric}为 {value}，报警限值为 {limit}。\n\n"
        "请到现场检查，然后在 Traymark 中确认该报警。",
    ),
}
SILENCE_TEMPLATES = {
    Language.EN: MailText(
        "Sensor silent in {room}",
        "{center}\n\nThe gateway has sent no reading for {room} since {time}.\n\n"
        "Check its power and network, then acknowledge the warning in Traymark.",
    ),
    Language.ZH: MailText(
        "{room}传感器无数据",
        "{center}\n\n自 {time} 起，网关未上报{room}的读数。\n\n"
        "请检查网关的电源和网络，然后在 Traymark 中确认该预警。",
    ),
}


def fill_template(template: MailText, alarm: Alarm, center: Center, **values: str) -> MailText:
    time = format_local_time(alarm.observed_at, center.time_zone)
    values |= {"center": center.name, "room": alarm.room_name, "time": time}
    return template.fill_placeholders(values)


def render_threshold_mail(alarm: Alarm, center: Center, language: Language) -> MailText:
    assert alarm.metric is not None
    assert alarm.value is not None
    limits = ThresholdLimits.model_validate(alarm.limits)
    is_high = limits.alarm_high is not None and alarm.value > limits.alarm_high
    limit = limits.alarm_high if is_high else limits.alarm_low
    return fill_template(
        THRESHOLD_TEMPLATES[language],
        alarm,
        center,
        metric=METRIC_NAMES[language][alarm.metric],
        value=f"{alarm.value:g} {UNITS[alarm.metric]}",
        limit=f"{limit:g} {UNITS[alarm.metric]}",
    )


def render_silence_mail(alarm: Alarm, center: Center, language: Language) -> MailText:
    return fill_template(SILENCE_TEMPLATES[language], alarm, center)
